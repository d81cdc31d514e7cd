import type { ReactNode } from 'react';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { IconName } from '../../theme/icons';
import { Banner } from './Banner';
import { Button } from './Button';
import { useAnnouncement } from './useAnnouncement';

interface PermissionBannerProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Explains a refused permission and opens the app's page in the system settings. */
export function PermissionBanner(bannerProps: PermissionBannerProps): ReactNode {
  const { system } = useDependencies();
  useAnnouncement(bannerProps.title);
  return (
    <Banner {...bannerProps}>
      <Button label="Open Settings" isCompact onPress={system.openAppSettings} />
    </Banner>
  );
}
