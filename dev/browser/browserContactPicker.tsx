import type { ContactPicker } from '../../src/types/adapters/system';
import { requestPermission } from './browserPermissions';
import { ContactSheet, type Contact } from './overlays/ContactSheet';
import { presentOverlay } from './overlays/overlayQueue';

const CONTACTS: Contact[] = [
  { name: 'Amara Okafor', birthday: { day: 14, month: 3, year: 1992 } },
  // iOS and iCloud store 1604 as the year of a birthday that has none.
  { name: 'Ben Carter', birthday: { day: 2, month: 11, year: 1604 } },
  { name: 'Chloé Dubois', birthday: { day: 29, month: 2 } },
  { name: 'Daniel Kim' },
];

export const browserContactPicker: ContactPicker = {
  async pickContact() {
    if ((await requestPermission('contactsPermission')) !== 'granted') {
      return { status: 'denied' };
    }
    const contact = await presentOverlay<Contact | undefined>((close) => (
      <ContactSheet contacts={CONTACTS} onSelect={close} onDismiss={() => close(undefined)} />
    ));
    return contact ? { status: 'picked', ...contact } : { status: 'cancelled' };
  },
};
