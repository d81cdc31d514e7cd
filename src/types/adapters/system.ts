import type { Appearance } from '../entities';
import type { CalendarDate, ClockTime, WeekdayIndex } from '../time';
import type { FilePath } from './fileStore';

export interface LocaleSettings {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  weekStartsOn: WeekdayIndex;
  uses24HourClock: boolean;
}

export interface System {
  /** Returns a random UUID. */
  createId(): string;
  getLocaleSettings(): LocaleSettings;
  /** Applies `appearance` to system dialogs, pickers and the keyboard. */
  setAppearance(appearance: Appearance): void;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}

export interface DialogMessage {
  title: string;
  message?: string;
}

export interface ConfirmationRequest extends DialogMessage {
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Shows a dialog with an "OK" button and resolves when it closes. */
  showMessage(request: DialogMessage): Promise<void>;
  /** Resolves to `true` only when the user presses `confirmLabel`. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export interface DocumentPicker {
  /** Returns a copy under `temp`, which the caller deletes, or `undefined` when the user cancels. */
  pickDocument(): Promise<FilePath | undefined>;
}

export interface ContactBirthday {
  day: number;
  /** 1 to 12. */
  month: number;
  /** As the address book stores it, which can be a filler value. */
  year?: number;
}

export type ContactPickResult =
  { status: 'picked'; name: string; birthday?: ContactBirthday } | { status: 'cancelled' } | { status: 'denied' };

export interface ContactPicker {
  /** Requests permission when needed. */
  pickContact(): Promise<ContactPickResult>;
}

/** The picker is open while it is mounted. It calls exactly one of `onConfirm` and `onDismiss`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** A `CalendarDate` in `date` mode and a `ClockTime` in `time` mode, as is the value passed to `onConfirm`. */
  value: CalendarDate | ClockTime;
  locale: LocaleSettings;
  onConfirm: (value: CalendarDate | ClockTime) => void;
  onDismiss: () => void;
}
