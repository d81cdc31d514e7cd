import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { presentContactPickerAsync } from 'expo-contacts/legacy';
import { deleteAsync } from 'expo-file-system/legacy';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { Alert, Appearance, Linking, Platform } from 'react-native';

import { createDeviceContactPicker } from '../../src/adapters/deviceContactPicker';
import { createDeviceDialogs } from '../../src/adapters/deviceDialogs';
import { createDeviceNetworkState } from '../../src/adapters/deviceNetworkState';
import { createDeviceSystem } from '../../src/adapters/deviceSystem';

jest.mock('expo-contacts', () => ({ Contact: { presentPicker: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-contacts/legacy', () => ({ presentContactPickerAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-localization', () => ({
  Weekday: jest.requireActual('expo-localization').Weekday,
  getLocales: () => [{ languageTag: 'en-GB' }, { languageTag: 'pt-PT' }],
  getCalendars: jest.fn(),
}));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('system', () => {
  const system = createDeviceSystem();

  it.each([
    { firstWeekday: 2, uses24hourClock: true, expected: { weekStartsOn: 1, uses24HourClock: true } },
    { firstWeekday: 7, uses24hourClock: false, expected: { weekStartsOn: 6, uses24HourClock: false } },
    { firstWeekday: null, uses24hourClock: null, expected: { weekStartsOn: 0, uses24HourClock: false } },
  ])('converts firstWeekday $firstWeekday and uses24hourClock $uses24hourClock', ({ expected, ...calendar }) => {
    (getCalendars as jest.Mock).mockReturnValue([calendar]);

    expect(system.getLocaleSettings()).toEqual({ languageTag: 'en-GB', ...expected });
  });

  it.each([
    ['system', 'unspecified'],
    ['dark', 'dark'],
  ] as const)('applies the %s appearance as the color scheme %s', (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    system.setAppearance(appearance);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  it.each([
    [true, activateKeepAwakeAsync],
    [false, deactivateKeepAwake],
  ])('sets keep-awake to %s', async (isEnabled, expectedFunction) => {
    await system.setKeepAwake(isEnabled);

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  });

  it("opens the app's system settings", async () => {
    await system.openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('dialogs', () => {
  const dialogs = createDeviceDialogs();
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
  const request = { title: 'Delete Sam?', confirmLabel: 'Delete', cancelLabel: 'Keep', isDestructive: true };

  function pressButton(label: string): void {
    const [, , buttons] = alertSpy.mock.lastCall ?? [];
    buttons?.find(({ text }) => text === label)?.onPress?.();
  }

  function dismissDialog(): void {
    const [, , , options] = alertSpy.mock.lastCall ?? [];
    options?.onDismiss?.();
  }

  it.each([
    ['Delete', true],
    ['Keep', false],
  ])('resolves a confirmation after %s to %s', async (label, expected) => {
    const isConfirmed = dialogs.requestConfirmation(request);

    pressButton(label);

    expect(await isConfirmed).toBe(expected);
  });

  it('treats a dismissed confirmation as cancelled', async () => {
    const isConfirmed = dialogs.requestConfirmation(request);

    dismissDialog();

    expect(await isConfirmed).toBe(false);
  });

  it('styles the buttons of a destructive confirmation', () => {
    void dialogs.requestConfirmation(request);

    expect(alertSpy.mock.lastCall?.[2]).toMatchObject([{ style: 'cancel' }, { style: 'destructive' }]);
  });

  it.each([
    ['OK', () => pressButton('OK')],
    ['a dismissal', dismissDialog],
  ])('resolves a message after %s', async (_actionName, closeDialog) => {
    const result = dialogs.showMessage({ title: 'Saved' });

    closeDialog();

    await expect(result).resolves.toBeUndefined();
  });
});

describe('network state', () => {
  it.each([true, false])('reports isConnected %s', async (isConnected) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });

    expect(await createDeviceNetworkState().isConnected()).toBe(isConnected);
  });
});

describe('contact picker', () => {
  const { pickContact } = createDeviceContactPicker();

  if (Platform.OS === 'ios') {
    // The values follow `serializeContact` in Serialization.swift.
    const presentPicker = presentContactPickerAsync as jest.Mock;

    it.each([
      [{ firstName: 'Inês', middleName: 'Maria', lastName: 'Costa' }, 'Inês Maria Costa'],
      [{ nickname: 'Mum' }, 'Mum'],
      [{ company: 'Osteria Verde' }, 'Osteria Verde'],
      [{}, ''],
    ])('names the contact %j "%s"', async (contact, expectedName) => {
      presentPicker.mockResolvedValue(contact);

      expect(await pickContact()).toEqual({ status: 'picked', name: expectedName });
    });

    it('converts the zero-based birthday month', async () => {
      presentPicker.mockResolvedValue({ firstName: 'Sam', birthday: { day: 1, month: 0, year: 1991 } });

      expect(await pickContact()).toMatchObject({ birthday: { day: 1, month: 1, year: 1991 } });
    });

    it('requests no permission', async () => {
      presentPicker.mockResolvedValue({ firstName: 'Sam' });

      await pickContact();

      expect(requestPermissionsAsync).not.toHaveBeenCalled();
    });

    it("deletes the cached copies of the contact's photo", async () => {
      presentPicker.mockResolvedValue({ image: { uri: 'file:///small.png' }, rawImage: { uri: 'file:///large.png' } });

      await pickContact();

      expect(jest.mocked(deleteAsync).mock.calls).toEqual([['file:///small.png'], ['file:///large.png']]);
    });

    it('reports a cancelled picker', async () => {
      presentPicker.mockResolvedValue(undefined);

      expect(await pickContact()).toEqual({ status: 'cancelled' });
    });
  }

  if (Platform.OS === 'android') {
    // The values follow EventMapper.kt and ContactDate.kt.
    const presentPicker = Contact.presentPicker as jest.Mock;
    const getDates = jest.fn();

    beforeEach(() => {
      (requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
      presentPicker.mockResolvedValue({ getFullName: async () => 'Sam Okafor', getDates });
    });

    it('finds a birthday without a year among other dates', async () => {
      getDates.mockResolvedValue([
        { id: '1', label: 'anniversary', date: { year: 2019, month: 6, day: 8 } },
        { id: '2', label: 'birthday', date: { year: null, month: 2, day: 29 } },
      ]);

      expect(await pickContact()).toEqual({ status: 'picked', name: 'Sam Okafor', birthday: { day: 29, month: 2 } });
    });

    it('imports the name when a date is malformed', async () => {
      getDates.mockRejectedValue(new Error("Invalid date format. Expected '--MM-DD' or 'YYYY-MM-DD'"));

      expect(await pickContact()).toEqual({ status: 'picked', name: 'Sam Okafor' });
    });

    it('opens no picker when permission is refused', async () => {
      (requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

      expect(await pickContact()).toEqual({ status: 'denied' });
      expect(presentPicker).not.toHaveBeenCalled();
    });

    it('reports a cancelled picker', async () => {
      presentPicker.mockResolvedValue(null);

      expect(await pickContact()).toEqual({ status: 'cancelled' });
    });
  }
});
