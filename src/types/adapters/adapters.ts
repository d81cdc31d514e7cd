import type { ComponentType } from 'react';

import type { DeviceAuthentication } from './deviceAuthentication';
import type { FileStore } from './fileStore';
import type { FilmSource, NetworkState } from './filmSource';
import type { KeyValueStorage } from './keyValueStorage';
import type { ImageResizer, PhotoPicker, Sharing, VideoPlayerProps, ViewCapture } from './media';
import type { Notifications } from './notifications';
import type { ReelEncoder } from './reelEncoder';
import type { ContactPicker, DateTimePickerProps, Dialogs, DocumentPicker, System } from './system';

/** Everything that the app needs from the device. An entry point passes one implementation to `App`. */
export interface Adapters {
  storage: KeyValueStorage;
  files: FileStore;
  system: System;
  dialogs: Dialogs;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  documentPicker: DocumentPicker;
  contactPicker: ContactPicker;
  notifications: Notifications;
  sharing: Sharing;
  viewCapture: ViewCapture;
  reelEncoder: ReelEncoder;
  deviceAuthentication: DeviceAuthentication;
  network: NetworkState;
  /** `undefined` in a build without a film database token. */
  filmSource: FilmSource | undefined;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
