import { encodeBitmap, type Rgb } from './encodeBitmap';

const POSTER_WIDTH = 120;
const POSTER_HEIGHT = 180;

type ColorRole = 'top' | 'bottom' | 'light' | 'dark';

type Ellipse = readonly [centerX: number, centerY: number, radiusX: number, radiusY: number, fill: ColorRole];

const PALETTES = {
  green: { top: [6, 14, 12], bottom: [34, 84, 48], light: [190, 232, 128], dark: [4, 9, 8] },
  blue: { top: [14, 26, 66], bottom: [66, 112, 170], light: [250, 236, 196], dark: [9, 15, 38] },
  orange: { top: [184, 66, 44], bottom: [248, 184, 96], light: [255, 241, 204], dark: [84, 34, 30] },
  pink: { top: [206, 98, 134], bottom: [250, 200, 186], light: [255, 246, 230], dark: [98, 38, 76] },
  teal: { top: [36, 128, 150], bottom: [178, 226, 212], light: [255, 238, 170], dark: [14, 60, 76] },
  purple: { top: [40, 20, 82], bottom: [196, 92, 140], light: [255, 212, 130], dark: [22, 11, 44] },
  red: { top: [28, 10, 14], bottom: [170, 38, 38], light: [244, 222, 188], dark: [16, 7, 9] },
} satisfies Record<string, Record<ColorRole, Rgb>>;

/** Ellipses in drawing order, over a vertical gradient. */
const MOTIFS = {
  egg: [
    [60, 84, 29, 40, 'light'],
    [60, 79, 28, 37, 'bottom'],
    [60, 102, 3, 18, 'light'],
    [60, 190, 120, 48, 'dark'],
  ],
  hills: [
    [72, 78, 27, 27, 'light'],
    [112, 170, 90, 66, 'top'],
    [6, 190, 110, 66, 'dark'],
  ],
  planet: [
    [60, 84, 32, 32, 'light'],
    [60, 88, 54, 4, 'dark'],
    [22, 30, 2, 2, 'light'],
    [98, 42, 4, 4, 'light'],
    [84, 148, 2, 2, 'light'],
  ],
  eye: [
    [60, 90, 48, 24, 'light'],
    [60, 90, 21, 21, 'bottom'],
    [60, 90, 11, 11, 'dark'],
    [67, 83, 4, 4, 'light'],
  ],
  sea: [
    [60, 100, 30, 30, 'light'],
    [60, 180, 900, 72, 'dark'],
    [60, 118, 26, 2, 'light'],
    [60, 130, 18, 2, 'light'],
    [60, 142, 9, 2, 'light'],
  ],
  couple: [
    [60, 86, 44, 44, 'light'],
    [45, 100, 11, 13, 'dark'],
    [73, 104, 10, 12, 'dark'],
    [42, 164, 23, 52, 'dark'],
    [77, 166, 21, 51, 'dark'],
  ],
  figure: [
    [60, 70, 38, 38, 'light'],
    [60, 86, 7, 8, 'dark'],
    [60, 124, 11, 31, 'dark'],
    [60, 196, 100, 60, 'dark'],
  ],
} satisfies Record<string, Ellipse[]>;

export type PosterDesign = readonly [motif: keyof typeof MOTIFS, palette: keyof typeof PALETTES];

/** Returns the poster as a base64 data URL, which loads without a request. */
export function drawPoster([motifName, paletteName]: PosterDesign): string {
  const palette = PALETTES[paletteName];
  const bytes = encodeBitmap(POSTER_WIDTH, POSTER_HEIGHT, (x, y) => {
    let color = mixColors(palette.top, palette.bottom, y / POSTER_HEIGHT);
    for (const [centerX, centerY, radiusX, radiusY, fill] of MOTIFS[motifName]) {
      const normalizedDistance = (((x - centerX) / radiusX) ** 2 + ((y - centerY) / radiusY) ** 2) ** 0.5;
      if (normalizedDistance < 1) {
        // The opacity rises over the outermost pixel, which antialiases the edge.
        const opacity = Math.min(1, (1 - normalizedDistance) * Math.min(radiusX, radiusY));
        color = mixColors(color, palette[fill], opacity);
      }
    }
    return color;
  });
  return `data:image/bmp;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}

function mixColors(from: Rgb, to: Rgb, fraction: number): Rgb {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
    from[2] + (to[2] - from[2]) * fraction,
  ];
}
