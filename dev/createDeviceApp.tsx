import type { ComponentType, ReactElement } from 'react';

import { createDeviceAdapters } from '../src/adapters/deviceAdapters';
import { App } from '../src/App';
import { createFakeFilmSource } from './fakes/fakeFilmSource';

/** Returns the app for a phone's development build: the device adapters, with a film source that needs no token. */
export function createDeviceApp(): ComponentType {
  const adapters = { ...createDeviceAdapters(), filmSource: createFakeFilmSource() };

  return function DeviceApp(): ReactElement {
    return <App adapters={adapters} />;
  };
}
