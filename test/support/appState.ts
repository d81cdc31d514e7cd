import { AppState, type AppStateStatus } from 'react-native';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** Makes the app active, and connects later `AppState` listeners to `setAppState`. */
export function mockAppState(): void {
  appStateListeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  AppState.currentState = 'active';
}

export function setAppState(status: AppStateStatus): void {
  AppState.currentState = status;
  [...appStateListeners].forEach((listener) => listener(status));
}
