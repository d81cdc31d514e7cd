import { registerRootComponent } from 'expo';
import { lazy, type ComponentType } from 'react';
import { Platform } from 'react-native';

// The imports are dynamic because native modules throw at import in a browser, and browser packages do on a phone.
async function loadRootComponent(): Promise<ComponentType> {
  if (Platform.OS === 'web') {
    const { loadBrowserApp } = await import('./preview/loadBrowserApp');
    return loadBrowserApp();
  }
  const { createDeviceApp } = await import('./createDeviceApp');
  return createDeviceApp();
}

registerRootComponent(lazy(async () => ({ default: await loadRootComponent() })));
