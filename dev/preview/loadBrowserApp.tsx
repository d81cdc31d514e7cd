import type { ComponentType, ReactElement } from 'react';

import { App } from '../../src/App';
import { loadBrowserAdapters } from '../browser/browserAdapters';
import { SystemOverlays } from '../browser/overlays/SystemOverlays';
import './app.css';

export async function loadBrowserApp(): Promise<ComponentType> {
  const adapters = await loadBrowserAdapters();

  return function BrowserApp(): ReactElement {
    return (
      <>
        <App adapters={adapters} />
        <SystemOverlays />
      </>
    );
  };
}
