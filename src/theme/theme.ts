import type { MomentType } from '../types/entities';
import { DARK_ARTWORK_COLORS, LIGHT_ARTWORK_COLORS, type ArtworkColors } from './artworkColors';
import {
  DARK_COLORS,
  DARK_MOMENT_COLORS,
  LIGHT_COLORS,
  LIGHT_MOMENT_COLORS,
  type ColorPair,
  type Colors,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  momentColors: Record<MomentType, ColorPair>;
  artworkColors: readonly ArtworkColors[];
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  momentColors: LIGHT_MOMENT_COLORS,
  artworkColors: LIGHT_ARTWORK_COLORS,
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  momentColors: DARK_MOMENT_COLORS,
  artworkColors: DARK_ARTWORK_COLORS,
};
