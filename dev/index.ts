import { registerRootComponent } from 'expo';
import { lazy, type ComponentType } from 'react';

async function loadRootComponent(): Promise<ComponentType> {
  const { loadBrowserApp } = await import('./preview/loadBrowserApp');
  return loadBrowserApp();
}

registerRootComponent(lazy(async () => ({ default: await loadRootComponent() })));
