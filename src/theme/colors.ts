import type { MomentType, Mood } from '../types/entities';

export const LIGHT_COLORS = {
  background: '#F5F5F2',
  surface: '#FFFFFF',
  text: '#242824',
  textMuted: '#5F665F',
  border: '#E1E4DD',
  accent: '#4F6648',
  onAccent: '#FFFFFF',
  /** Below 4.5:1 on every surface, so never a text colour. */
  accentSoft: '#8B9D83',
  accentTint: '#E7EDE3',
  danger: '#B3403A',
  dangerTint: '#FBEBE9',
  /** The background of a search match. */
  highlight: '#FBE7A8',
  /** A day without moments in a grid on `surface`. */
  emptyCell: '#F0F1ED',
  switchTrack: '#CBD0C6',
  switchThumb: '#FFFFFF',
  /** Text and icons over a photo, `scrim` or `mediaBackground`. */
  onMedia: '#FFFFFF',
  mediaBackground: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
  clearScrim: 'rgba(0, 0, 0, 0)',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#121412',
  surface: '#1D201D',
  text: '#F2F4F0',
  textMuted: '#B0B7AE',
  border: '#303530',
  accent: '#A3B899',
  onAccent: '#16200F',
  accentSoft: '#7C9173',
  accentTint: '#283125',
  danger: '#F2938C',
  dangerTint: '#382220',
  highlight: '#574A1C',
  emptyCell: '#292D29',
  switchTrack: '#454C45',
};

export interface ColorPair {
  foreground: string;
  tint: string;
}

export const LIGHT_MOMENT_COLORS: Record<MomentType, ColorPair> = {
  coffee: { foreground: '#86562F', tint: '#F4E9DD' },
  dinner: { foreground: '#A4432D', tint: '#F9E6E0' },
  trip: { foreground: '#28668A', tint: '#E0EEF6' },
  game_night: { foreground: '#6650A8', tint: '#ECE8F8' },
  movie_night: { foreground: '#A03B69', tint: '#F9E4EE' },
  solo: { foreground: '#3C6C45', tint: '#E3F0E3' },
  other: { foreground: '#786114', tint: '#F6EFD3' },
};

export const DARK_MOMENT_COLORS: Record<MomentType, ColorPair> = {
  coffee: { foreground: '#E0B48C', tint: '#35291F' },
  dinner: { foreground: '#F2A28E', tint: '#3A241F' },
  trip: { foreground: '#8FC6E6', tint: '#1C2D38' },
  game_night: { foreground: '#BDAEF2', tint: '#2A2540' },
  movie_night: { foreground: '#F0A0C4', tint: '#3A212D' },
  solo: { foreground: '#9FD0A6', tint: '#1F3022' },
  other: { foreground: '#DEC873', tint: '#322D18' },
};

export const MOOD_COLORS: Record<Mood, string> = {
  1: '#AEB9CC',
  2: '#B7CFD6',
  3: '#D9DDB8',
  4: '#BBD8A4',
  5: '#F5D27A',
};

export const MOOD_FEATURE_COLOR = '#2F352F';

/** The hues of `MOOD_COLORS` at a higher saturation, because the pastels look alike in a 9 pt square. */
const MOOD_CHART_COLORS: Record<Mood, string> = {
  1: '#7583B8',
  2: '#7DB8CC',
  3: '#C9CE8C',
  4: '#6FAE63',
  5: '#F2B936',
};

const NO_MOOD_CHART_COLOR = '#A6AAA4';

export function getMoodChartColor(mood: Mood | undefined): string {
  return mood === undefined ? NO_MOOD_CHART_COLOR : MOOD_CHART_COLORS[mood];
}
