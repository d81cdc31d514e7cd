import type { ReactNode } from 'react';

import { formatCount } from '../../domain/wording';
import { Banner } from '../common/Banner';

export function MissingFilesBanner({ missingFileCount }: { missingFileCount: number }): ReactNode {
  if (missingFileCount === 0) {
    return null;
  }
  return (
    <Banner
      icon="image-outline"
      title={`${formatCount(missingFileCount, 'file is', 'files are')} missing`}
      message="A missing photo, poster or reel shows as a placeholder. Everything else is in the backup."
    />
  );
}
