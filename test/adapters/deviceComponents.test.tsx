import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { AndroidDateTimePicker } from '../../src/adapters/AndroidDateTimePicker';
import { DeviceVideoPlayer } from '../../src/adapters/DeviceVideoPlayer';
import { IosDateTimePicker } from '../../src/adapters/IosDateTimePicker';
import type { DateTimePickerProps } from '../../src/types/adapters/system';
import { setTimeZone } from '../support/timeZone';

// The library's own JavaScript runs against these mocks of DatePickerModule.java and TimePickerModule.java.
const mockOpenDialog = jest.fn();
const mockDismissDialog = jest.fn();

function mockDialogModule(): object {
  return { open: (options: object) => mockOpenDialog(options), dismiss: () => mockDismissDialog() };
}

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => mockDialogModule());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => mockDialogModule());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

function buildPickerProps(overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  return {
    mode: 'date',
    title: 'Birthday',
    value: '1991-08-01',
    locale: { languageTag: 'en-GB', weekStartsOn: 1, uses24HourClock: true },
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
}

describe('date and time picker', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    setTimeZone('America/Vancouver');
  });

  if (Platform.OS === 'ios') {
    function selectInstant(label: string, instant: string): void {
      fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { timestamp: Date.parse(instant) } });
    }

    it('opens on the given day in the local zone', () => {
      render(<IosDateTimePicker {...buildPickerProps()} />);

      expect(screen.getByLabelText('Calendar')).toHaveProp('date', Date.parse('1991-08-01T12:00:00-07:00'));
    });

    it.each([
      ['date', '1991-08-01', 'Calendar', '1991-08-02T23:30:00-07:00', '1991-08-02'],
      ['time', '19:00', 'Hour and minute', '2000-01-01T02:30:00Z', '02:30'],
    ] as const)('confirms the selected %s on Done', (mode, value, label, instant, expectedValue) => {
      const props = buildPickerProps({ mode, value });
      render(<IosDateTimePicker {...props} />);

      selectInstant(label, instant);
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));

      expect(jest.mocked(props.onConfirm).mock.calls).toEqual([[expectedValue]]);
    });

    it('shows a time in UTC, which has no daylight saving gap', () => {
      render(<IosDateTimePicker {...buildPickerProps({ mode: 'time', value: '19:00' })} />);

      expect(screen.getByLabelText('Hour and minute').props).toMatchObject({
        date: Date.parse('2000-01-01T19:00:00Z'),
        timeZoneName: 'UTC',
      });
    });

    it('discards the selection on Cancel', () => {
      const props = buildPickerProps();
      render(<IosDateTimePicker {...props} />);

      selectInstant('Calendar', '1991-08-02T12:00:00-07:00');
      fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

      expect(props.onDismiss).toHaveBeenCalledTimes(1);
      expect(props.onConfirm).not.toHaveBeenCalled();
    });
  }

  if (Platform.OS === 'android') {
    let closeDialog: (result: { action: string; timestamp?: number }) => void;

    beforeEach(() => {
      mockOpenDialog.mockImplementation(() => new Promise((resolve) => (closeDialog = resolve)));
      mockDismissDialog.mockImplementation(async () => closeDialog({ action: 'dismissedAction' }));
    });

    it.each([
      ['date', '1991-08-01', { value: Date.parse('1991-08-01T12:00:00-07:00'), firstDayOfWeek: 1 }],
      ['time', '19:00', { value: Date.parse('2000-01-01T19:00:00Z'), timeZoneName: 'UTC', is24Hour: true }],
    ] as const)("opens the %s dialog on %s with the locale's settings", (mode, value, expectedOptions) => {
      render(<AndroidDateTimePicker {...buildPickerProps({ mode, value })} />);

      expect(mockOpenDialog).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
    });

    it.each([
      ['date', '1991-08-01', '1991-08-02T23:30:00-07:00', '1991-08-02'],
      ['time', '19:00', '2000-01-01T02:30:00Z', '02:30'],
    ] as const)('confirms the selected %s', async (mode, value, instant, expectedValue) => {
      const props = buildPickerProps({ mode, value });
      render(<AndroidDateTimePicker {...props} />);

      await act(async () => closeDialog({ action: `${mode}SetAction`, timestamp: Date.parse(instant) }));

      expect(jest.mocked(props.onConfirm).mock.calls).toEqual([[expectedValue]]);
    });

    it('does not reopen the dialog when its callbacks change', () => {
      render(<AndroidDateTimePicker {...buildPickerProps()} />);

      screen.rerender(<AndroidDateTimePicker {...buildPickerProps()} />);

      expect(mockOpenDialog).toHaveBeenCalledTimes(1);
    });

    it('reports a dismissal to the latest callback', async () => {
      const latestProps = buildPickerProps();
      render(<AndroidDateTimePicker {...buildPickerProps()} />);
      screen.rerender(<AndroidDateTimePicker {...latestProps} />);

      await act(async () => closeDialog({ action: 'dismissedAction' }));

      expect(latestProps.onDismiss).toHaveBeenCalledTimes(1);
    });

    it('reports a dialog that fails to open as dismissed', async () => {
      const props = buildPickerProps();
      mockOpenDialog.mockRejectedValue(new Error('E_NO_ACTIVITY'));

      render(<AndroidDateTimePicker {...props} />);
      await jest.advanceTimersByTimeAsync(0);

      expect(props.onDismiss).toHaveBeenCalledTimes(1);
    });

    it('closes the dialog on unmount without calling back', async () => {
      const props = buildPickerProps();
      render(<AndroidDateTimePicker {...props} />);

      screen.unmount();
      await jest.advanceTimersByTimeAsync(0);

      expect(mockDismissDialog).toHaveBeenCalledTimes(1);
      expect(props.onDismiss).not.toHaveBeenCalled();
    });
  }
});

describe('video player', () => {
  /** `doNotMix` is the default in VideoPlayer.swift. */
  function renderPlayer(): { source?: string; audioMixingMode: string; play: jest.Mock } {
    (useVideoPlayer as jest.Mock).mockImplementation((source, setUpPlayer) => {
      const player = { source, audioMixingMode: 'doNotMix', play: jest.fn() };
      setUpPlayer(player);
      return player;
    });
    render(<DeviceVideoPlayer uri="file:///reel.mp4" accessibilityLabel="Summer with Sam" />);
    return screen.getByLabelText('Summer with Sam').props.player;
  }

  it('starts playing the given file', () => {
    const player = renderPlayer();

    expect(player.source).toBe('file:///reel.mp4');
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it("does not interrupt other apps' audio", () => {
    expect(renderPlayer().audioMixingMode).toBe('mixWithOthers');
  });
});
