import type { StorageKind } from '../../domain/backup/storageUsage';
import type { ColorPair } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import type { Theme } from '../../theme/theme';

export const STORAGE_KIND_ROWS: Record<StorageKind, { icon: IconName; title: string; subtitle: string }> = {
  photos: { icon: 'images', title: 'Photos', subtitle: 'Of moments and people' },
  reels: { icon: 'play-circle', title: 'Reels', subtitle: 'Videos you’ve saved' },
  posters: { icon: 'albums', title: 'Posters', subtitle: 'For stories and films' },
  snapshot: { icon: 'shield-checkmark', title: 'Safety copy', subtitle: 'A spare of all you’ve written' },
  temporary: { icon: 'hourglass', title: 'Temporary files', subtitle: 'Copies made for sharing' },
};

export function getStorageKindColors({ colors, momentColors }: Theme, kind: StorageKind): ColorPair {
  const colorPairs: Record<StorageKind, ColorPair> = {
    photos: { foreground: colors.accent, tint: colors.accentTint },
    reels: momentColors.trip,
    posters: momentColors.game_night,
    snapshot: momentColors.other,
    temporary: momentColors.movie_night,
  };
  return colorPairs[kind];
}
