import type { ReactElement } from 'react';

import type { ContactBirthday } from '../../../src/types/adapters/system';
import { SystemSheet } from './SystemSheet';

export interface Contact {
  name: string;
  birthday?: ContactBirthday;
}

interface ContactSheetProps {
  contacts: Contact[];
  onSelect: (contact: Contact) => void;
  onDismiss: () => void;
}

export function ContactSheet({ contacts, onSelect, onDismiss }: ContactSheetProps): ReactElement {
  return (
    <SystemSheet title="Contacts" onDismiss={onDismiss}>
      {contacts.map((contact) => (
        <button key={contact.name} className="contact" onClick={() => onSelect(contact)}>
          <span className="contact-initial" aria-hidden>
            {contact.name[0]}
          </span>
          {contact.name}
        </button>
      ))}
    </SystemSheet>
  );
}
