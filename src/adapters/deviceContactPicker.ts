import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { presentContactPickerAsync } from 'expo-contacts/legacy';
import { deleteAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { ContactBirthday, ContactPicker, ContactPickResult } from '../types/adapters/system';

/**
 * The legacy picker returns the chosen contact's fields without any permission. The current API reads them from the
 * address book, which fails for a contact outside a limited-access selection.
 */
async function pickIosContact(): Promise<ContactPickResult> {
  const contact = await presentContactPickerAsync();
  if (!contact) {
    return { status: 'cancelled' };
  }
  const { firstName, middleName, lastName, nickname, company, birthday, image, rawImage } = contact;

  // The picker always writes the contact's photo to the cache directory.
  const photoUris = [image?.uri, rawImage?.uri].filter((uri) => uri !== undefined);
  await Promise.allSettled(photoUris.map((uri) => deleteAsync(uri)));

  // The picker omits `name`, and its months count from 0.
  const fullName = [firstName, middleName, lastName].filter(Boolean).join(' ');
  return {
    status: 'picked',
    name: fullName || nickname || company || '',
    birthday: birthday && { day: birthday.day, month: birthday.month + 1, year: birthday.year },
  };
}

async function readAndroidBirthday(contact: Contact): Promise<ContactBirthday | undefined> {
  // `getDates` rejects when a sync provider stored any date in another format. The name is still worth importing.
  const dates = await contact.getDates().catch(() => []);
  const date = dates.find(({ label }) => label === 'birthday')?.date;
  // A missing year arrives as null, despite its type.
  return date ? { day: date.day, month: date.month, year: date.year ?? undefined } : undefined;
}

async function pickAndroidContact(): Promise<ContactPickResult> {
  const permission = await requestPermissionsAsync();
  if (!permission.granted) {
    return { status: 'denied' };
  }
  const contact = await Contact.presentPicker();
  if (!contact) {
    return { status: 'cancelled' };
  }
  // A missing name arrives as null, despite its type.
  const name = (await contact.getFullName()) ?? '';
  return { status: 'picked', name, birthday: await readAndroidBirthday(contact) };
}

export function createDeviceContactPicker(): ContactPicker {
  return { pickContact: Platform.OS === 'ios' ? pickIosContact : pickAndroidContact };
}
