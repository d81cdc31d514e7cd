import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { createDeviceAdapters } from './src/adapters/deviceAdapters';
import { App } from './src/App';

const adapters = createDeviceAdapters();

function Root(): ReactElement {
  return createElement(App, { adapters });
}

registerRootComponent(Root);
