import { AppState } from 'react-native';

/** Also resolves when `signal` aborts. */
export function waitUntilAppActive(signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function resolveIfReady(): void {
      if (AppState.currentState === 'active' || signal?.aborted) {
        appStateSubscription.remove();
        signal?.removeEventListener('abort', resolveIfReady);
        resolve();
      }
    }
    const appStateSubscription = AppState.addEventListener('change', resolveIfReady);
    signal?.addEventListener('abort', resolveIfReady);
    resolveIfReady();
  });
}
