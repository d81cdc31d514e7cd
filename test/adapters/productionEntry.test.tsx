import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';

import { createDeviceAdapters } from '../../src/adapters/deviceAdapters';
import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./legacyFileSystemMock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// jest-expo has no native mock for these.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('../../modules/backup-exclusion', () => ({ excludeFromBackup: jest.fn() }));
// These adapters have test files of their own.
jest.mock('../../src/adapters/deviceAuthentication', () => ({
  createDeviceAuthentication: jest.requireActual('../../dev/fakes/fakeDeviceAuthentication')
    .createFakeDeviceAuthentication,
}));
jest.mock('../../src/adapters/deviceNotifications', () => ({
  createDeviceNotifications: jest.requireActual('../../dev/fakes/fakeNotifications').createFakeNotifications,
}));
jest.mock('../../src/adapters/deviceReelEncoder', () => ({ createDeviceReelEncoder: jest.fn() }));
jest.mock('@zip.js/zip.js/lib/zip-core-native.js', () => {
  throw new Error('zip.js must not be evaluated at launch');
});

afterEach(() => {
  delete process.env.EXPO_PUBLIC_TMDB_TOKEN;
});

it('launches on the device adapters and opens the Timeline', async () => {
  const Root = jest.mocked(registerRootComponent).mock.lastCall?.[0] as ComponentType;

  render(<Root />);

  expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeSelected();
});

it('has a film source when the build has a TMDB token', () => {
  process.env.EXPO_PUBLIC_TMDB_TOKEN = 'token';

  expect(createDeviceAdapters().filmSource).toBeDefined();
});

it('has no film source when the token is empty', () => {
  process.env.EXPO_PUBLIC_TMDB_TOKEN = '';

  expect(createDeviceAdapters().filmSource).toBeUndefined();
});
