import type { ReactNode } from 'react';

import { Banner } from '../common/Banner';
import { PermissionBanner } from '../common/PermissionBanner';
import { useAnnouncement } from '../common/useAnnouncement';

export interface PhotoLibraryExport {
  /** `undefined` until the user tries to add the file. */
  outcome: 'saved' | 'denied' | undefined;
  isAdding: boolean;
  addFile: () => void;
}

interface PhotoLibraryBannerProps extends Pick<PhotoLibraryExport, 'outcome'> {
  /** Also confirms the save to the Reels tab. */
  isNewlySaved?: boolean;
}

export function PhotoLibraryBanner({ outcome, isNewlySaved }: PhotoLibraryBannerProps): ReactNode {
  const savedTitle = isNewlySaved ? 'Saved in Reels and Photos' : 'Added to Photos';
  useAnnouncement(outcome === 'saved' ? savedTitle : undefined);
  switch (outcome) {
    case 'denied':
      return (
        <PermissionBanner
          icon="images-outline"
          title="Fondly can’t add to your photos"
          message="It’s still saved in Reels. To add it to your photo library, allow access in Settings."
        />
      );
    case 'saved':
      return <Banner icon="checkmark-circle" title={savedTitle} />;
    case undefined:
      return isNewlySaved && <Banner icon="checkmark-circle" title="Saved in Reels" />;
  }
}
