// Posters and reels leave the app, so their colours do not follow light and dark mode.

export interface PosterTheme {
  name: string;
  /** Top to bottom. `text` and `accent` keep a contrast of 4.5:1 on both. */
  gradient: readonly [string, string];
  text: string;
  accent: string;
  /** An icon on `accent`. */
  onAccent: string;
  /** Rules, rings and empty cells. */
  outline: string;
}

export const POSTER_THEMES: readonly [PosterTheme, ...PosterTheme[]] = [
  {
    name: 'Forest',
    gradient: ['#1D362C', '#4E6541'],
    text: '#FFFBF0',
    accent: '#F0E4B4',
    onAccent: '#27402F',
    outline: 'rgba(255, 251, 240, 0.2)',
  },
  {
    name: 'Dusk',
    gradient: ['#1B2347', '#664A88'],
    text: '#FFF9FB',
    accent: '#F9D5D3',
    onAccent: '#33305E',
    outline: 'rgba(255, 249, 251, 0.2)',
  },
  {
    name: 'Ember',
    gradient: ['#5A2320', '#A04C2A'],
    text: '#FFF8EE',
    accent: '#FFE6BD',
    onAccent: '#752F22',
    outline: 'rgba(255, 248, 238, 0.22)',
  },
  {
    name: 'Linen',
    gradient: ['#F7F1E4', '#E4D6BC'],
    text: '#2E2A22',
    accent: '#8A4526',
    onAccent: '#FFF8EC',
    outline: 'rgba(46, 42, 34, 0.18)',
  },
];

export const PRINT_BORDER_COLOR = '#FFFCF4';
export const PRINT_SHADOW = '0 10px 26px rgba(0, 0, 0, 0.3)';

export const REEL_COLORS = {
  text: '#FFFFFF',
  textShadow: 'rgba(0, 0, 0, 0.45)',
  /** Transparent to dark. It is eased, because a linear ramp shows an edge where it starts. */
  scrim: [
    'rgba(0, 0, 0, 0)',
    'rgba(0, 0, 0, 0.07)',
    'rgba(0, 0, 0, 0.24)',
    'rgba(0, 0, 0, 0.42)',
    'rgba(0, 0, 0, 0.54)',
    'rgba(0, 0, 0, 0.62)',
    'rgba(0, 0, 0, 0.66)',
  ],
} as const;
