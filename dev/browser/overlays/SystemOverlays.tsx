import { Fragment, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { NotificationBanner } from './NotificationBanner';
import { overlayQueue } from './overlayQueue';
import './overlays.css';

/** Draws what a phone's operating system draws over the app. */
export function SystemOverlays(): ReactElement {
  const overlay = useStore(overlayQueue, (state) => state.overlays[0]);
  return (
    <>
      {overlay && <Fragment key={overlay.id}>{overlay.element}</Fragment>}
      <NotificationBanner />
    </>
  );
}
