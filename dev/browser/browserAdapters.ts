import type { Adapters } from '../../src/types/adapters/adapters';
import { createFakeFilmSource, createFakeNetworkState } from '../fakes/fakeFilmSource';
import { browserContactPicker } from './browserContactPicker';
import { browserDeviceAuthentication } from './browserDeviceAuthentication';
import { browserDialogs } from './browserDialogs';
import { createBrowserDocumentPicker, createBrowserPhotoPicker } from './browserFilePickers';
import { loadBrowserFileStore } from './browserFileStore';
import { createBrowserImageResizer } from './browserImageResizer';
import { browserNotifications } from './browserNotifications';
import { createBrowserReelEncoder } from './browserReelEncoder';
import { createBrowserSharing } from './browserSharing';
import { createBrowserStorage } from './browserStorage';
import { browserSystem } from './browserSystem';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';
import { createBrowserViewCapture } from './browserViewCapture';
import { devSettingsStore } from './devSettingsStore';
import { BrowserDateTimePicker } from './overlays/BrowserDateTimePicker';

/** Dialogs, prompts and notifications appear only while `SystemOverlays` is mounted. */
export async function loadBrowserAdapters(): Promise<Adapters> {
  const files = await loadBrowserFileStore();
  const filmSource = createFakeFilmSource();
  filmSource.mode = devSettingsStore.getState().filmSourceMode;
  devSettingsStore.subscribe(({ filmSourceMode }) => {
    filmSource.mode = filmSourceMode;
  });

  return {
    storage: createBrowserStorage(),
    files,
    system: browserSystem,
    dialogs: browserDialogs,
    photoPicker: createBrowserPhotoPicker(files),
    imageResizer: createBrowserImageResizer(files),
    documentPicker: createBrowserDocumentPicker(files),
    contactPicker: browserContactPicker,
    notifications: browserNotifications,
    sharing: createBrowserSharing(files),
    viewCapture: createBrowserViewCapture(files),
    reelEncoder: createBrowserReelEncoder(files),
    deviceAuthentication: browserDeviceAuthentication,
    network: createFakeNetworkState(filmSource),
    filmSource,
    DateTimePicker: BrowserDateTimePicker,
    VideoPlayer: BrowserVideoPlayer,
  };
}
