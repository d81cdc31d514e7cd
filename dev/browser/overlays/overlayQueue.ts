import type { ReactElement } from 'react';
import { createStore } from 'zustand';

import { createId } from '../createId';

interface Overlay {
  id: string;
  element: ReactElement;
}

/** Only the first overlay is visible. */
export const overlayQueue = createStore<{ overlays: Overlay[] }>(() => ({ overlays: [] }));

/** Enqueues an overlay and resolves to the value that it passes to `close`. */
export function presentOverlay<Result>(
  renderOverlay: (close: (result: Result) => void) => ReactElement,
): Promise<Result> {
  return new Promise((resolve) => {
    const id = createId();
    const element = renderOverlay((result) => {
      overlayQueue.setState(({ overlays }) => ({ overlays: overlays.filter((overlay) => overlay.id !== id) }));
      resolve(result);
    });
    overlayQueue.setState(({ overlays }) => ({ overlays: [...overlays, { id, element }] }));
  });
}
