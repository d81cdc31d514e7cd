import type { Adapters } from '../../src/types/adapters/adapters';
import { createFakeDeviceAuthentication, type FakeDeviceAuthentication } from './fakeDeviceAuthentication';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakeFilmSource, createFakeNetworkState, type FakeFilmSource } from './fakeFilmSource';
import {
  createFakeImageResizer,
  createFakePhotoPicker,
  createFakeSharing,
  createFakeViewCapture,
  type FakePhotoPicker,
  type FakeSharing,
} from './fakeMedia';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakeReelEncoder, type FakeReelEncoder } from './fakeReelEncoder';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import {
  createFakeContactPicker,
  createFakeDialogs,
  createFakeDocumentPicker,
  createFakeSystem,
  type FakeContactPicker,
  type FakeDialogs,
  type FakeDocumentPicker,
  type FakeSystem,
} from './fakeSystem';

export interface FakeAdapters extends Adapters {
  storage: FakeStorage;
  files: FakeFileStore;
  system: FakeSystem;
  dialogs: FakeDialogs;
  photoPicker: FakePhotoPicker;
  documentPicker: FakeDocumentPicker;
  contactPicker: FakeContactPicker;
  notifications: FakeNotifications;
  sharing: FakeSharing;
  reelEncoder: FakeReelEncoder;
  deviceAuthentication: FakeDeviceAuthentication;
  filmSource: FakeFilmSource;
}

/** An in-memory device. It imports nothing from React Native, so it also runs in plain Node. */
export function createFakeAdapters(): FakeAdapters {
  const files = createFakeFileStore();
  const filmSource = createFakeFilmSource();
  return {
    storage: createFakeStorage(),
    files,
    system: createFakeSystem(),
    dialogs: createFakeDialogs(),
    photoPicker: createFakePhotoPicker(files),
    imageResizer: createFakeImageResizer(files),
    documentPicker: createFakeDocumentPicker(),
    contactPicker: createFakeContactPicker(),
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
    viewCapture: createFakeViewCapture(files),
    reelEncoder: createFakeReelEncoder(files),
    deviceAuthentication: createFakeDeviceAuthentication(),
    network: createFakeNetworkState(filmSource),
    filmSource,
    DateTimePicker: () => null,
    VideoPlayer: () => null,
  };
}
