import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own `jestSetup` replaces an export that version 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// Saturday 9 January 2027, 12:00 UTC.
const TEST_START_TIME = new Date('2027-01-09T12:00:00Z');

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
});
