import type { ReactNode } from 'react';

import { formatCount } from '../../domain/wording';
import { Banner } from '../common/Banner';

export function SkippedPhotosBanner({ skippedCount }: { skippedCount: number }): ReactNode {
  if (skippedCount === 0) {
    return null;
  }
  return (
    <Banner
      icon="image-outline"
      title={`${formatCount(skippedCount, 'photo was', 'photos were')} left out`}
      message={`${skippedCount === 1 ? 'It’s' : 'They’re'} no longer on this phone.`}
    />
  );
}
