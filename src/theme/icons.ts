import type Ionicons from '@expo/vector-icons/Ionicons';

import type { MomentType } from '../types/entities';

export type IconName = keyof typeof Ionicons.glyphMap;

export const MOMENT_TYPE_ICONS: Record<MomentType, IconName> = {
  coffee: 'cafe',
  dinner: 'restaurant',
  trip: 'airplane',
  game_night: 'dice',
  movie_night: 'film',
  solo: 'leaf',
  other: 'sparkles',
};
