import type { FilePath } from '../../src/types/adapters/fileStore';
import type {
  ContactPicker,
  ContactPickResult,
  DialogMessage,
  Dialogs,
  DocumentPicker,
  LocaleSettings,
  System,
} from '../../src/types/adapters/system';
import type { Appearance } from '../../src/types/entities';

export interface FakeSystem extends System {
  locale: LocaleSettings;
  appearance: Appearance;
  isKeepAwakeEnabled: boolean;
  settingsOpenCount: number;
}

export function createFakeSystem(): FakeSystem {
  let idCount = 0;
  const system: FakeSystem = {
    locale: { languageTag: 'en-US', weekStartsOn: 0, uses24HourClock: false },
    appearance: 'system',
    isKeepAwakeEnabled: false,
    settingsOpenCount: 0,
    createId() {
      idCount += 1;
      return `id-${idCount}`;
    },
    getLocaleSettings: () => system.locale,
    setAppearance(appearance) {
      system.appearance = appearance;
    },
    async setKeepAwake(isEnabled) {
      system.isKeepAwakeEnabled = isEnabled;
    },
    async openAppSettings() {
      system.settingsOpenCount += 1;
    },
  };
  return system;
}

export interface FakeDialogs extends Dialogs {
  /** Every dialog shown so far, oldest first. */
  requests: DialogMessage[];
  /** The answer to every confirmation. */
  isConfirmed: boolean;
}

export function createFakeDialogs(): FakeDialogs {
  const dialogs: FakeDialogs = {
    requests: [],
    isConfirmed: true,
    async showMessage(request) {
      dialogs.requests.push(request);
    },
    async requestConfirmation(request) {
      dialogs.requests.push(request);
      return dialogs.isConfirmed;
    },
  };
  return dialogs;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** `undefined` simulates a cancelled picker. */
  selectedPath: FilePath | undefined;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const picker: FakeDocumentPicker = { selectedPath: undefined, pickDocument: async () => picker.selectedPath };
  return picker;
}

export interface FakeContactPicker extends ContactPicker {
  result: ContactPickResult;
}

export function createFakeContactPicker(): FakeContactPicker {
  const picker: FakeContactPicker = { result: { status: 'cancelled' }, pickContact: async () => picker.result };
  return picker;
}
