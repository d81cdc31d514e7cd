/** Top and bottom of the card that replaces a missing film poster. The same in both colour schemes. */
export const TITLE_CARD_GRADIENT = ['#35513F', '#101A14'] as const;

/** TMDB's brand colours. */
export const TMDB_COLORS = { background: '#0D253F', gradientStart: '#90CEA1', gradientEnd: '#01B4E4' } as const;
