import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="label" color="danger">
      {message}
    </AppText>
  );
}
