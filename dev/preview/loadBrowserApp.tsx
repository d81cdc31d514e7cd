import type { ComponentType, ReactElement } from 'react';

import { App } from '../../src/App';
import { loadBrowserAdapters } from '../browser/browserAdapters';
import { DEV_SETTINGS_KEY } from '../browser/devSettings';
import { emulateFontScale } from '../browser/emulateFontScale';
import { SystemOverlays } from '../browser/overlays/SystemOverlays';
import { prepareJournal } from './previewJournal';
import { isFramedApp, takeJournalParameter } from './previewUrl';
import { Workspace } from './Workspace';
import './app.css';

const MIN_WORKSPACE_WIDTH = 860;

/** On a phone, the app resumes after the user changes a system setting. Here `AppState` follows `visibilitychange`. */
function resumeAppAfterSettingChange(event: StorageEvent): void {
  if (event.key === DEV_SETTINGS_KEY) {
    document.dispatchEvent(new Event('visibilitychange'));
  }
}

/** Returns the workspace in a wide window, and the app itself in a phone-sized window or the workspace's iframe. */
export async function loadBrowserApp(): Promise<ComponentType> {
  const journalName = takeJournalParameter();
  if (window.innerWidth >= MIN_WORKSPACE_WIDTH) {
    return function BrowserWorkspace(): ReactElement {
      return <Workspace initialJournalName={journalName} />;
    };
  }

  document.documentElement.classList.toggle('framed', isFramedApp());
  window.addEventListener('storage', resumeAppAfterSettingChange);
  emulateFontScale();
  const adapters = await loadBrowserAdapters();
  await prepareJournal(adapters, journalName);

  return function BrowserApp(): ReactElement {
    return (
      <>
        <App adapters={adapters} />
        <SystemOverlays />
      </>
    );
  };
}
