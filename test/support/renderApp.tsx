import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { TextInput, View, type AppStateStatus } from 'react-native';

import type { FakeAdapters } from '../../dev/fakes/fakeAdapters';
import { App } from '../../src/App';
import type { VideoPlayerProps } from '../../src/types/adapters/media';
import type { DateTimePickerProps } from '../../src/types/adapters/system';
import { mockAppState, setAppState } from './appState';
import type { JournalContent } from './builders';
import { createDevice } from './device';

/** Long enough for the promises and animation frames that follow an interaction. */
const SETTLE_DURATION_MS = 50;

function FakeDateTimePicker({ value, onConfirm }: DateTimePickerProps): ReactNode {
  return <TextInput aria-label="System picker" value={value} onChangeText={onConfirm} />;
}

function FakeVideoPlayer({ accessibilityLabel }: VideoPlayerProps): ReactNode {
  return <View aria-label={accessibilityLabel} />;
}

/** Advances the fake clock, running the timers and promises that fall due. */
export async function advanceTime(durationMs: number = SETTLE_DURATION_MS): Promise<void> {
  // React commits when an `act` ends, so the first one lets effects start the timers that the second one runs.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app on `device`. */
export async function launchAppOn(device: FakeAdapters): Promise<void> {
  mockAppState();
  render(<App adapters={{ ...device, DateTimePicker: FakeDateTimePicker, VideoPlayer: FakeVideoPlayer }} />);
  await advanceTime();
}

/** Starts the app on a new device that stores `content`, and returns the device. */
export async function launchApp(content?: JournalContent): Promise<FakeAdapters> {
  const device = await createDevice(content);
  await launchAppOn(device);
  return device;
}

/** Ends the running app and starts it again on the same `device`. */
export async function relaunchApp(device: FakeAdapters): Promise<void> {
  screen.unmount();
  await launchAppOn(device);
}

export async function changeAppState(status: AppStateStatus): Promise<void> {
  act(() => setAppState(status));
  await advanceTime();
}

export async function pressControl(
  role: 'button' | 'tab' | 'radio' | 'checkbox',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function setSwitch(name: string, value: boolean): Promise<void> {
  // Testing Library does not recognise Android's switch by role.
  fireEvent(screen.getByLabelText(name), 'valueChange', value);
  await advanceTime();
}

/** Presses the button that opens a date or time picker, then confirms `value` in it. */
export async function pickDateOrTime(buttonName: string | RegExp, value: string): Promise<void> {
  await pressButton(buttonName);
  await enterText('System picker', value);
}
