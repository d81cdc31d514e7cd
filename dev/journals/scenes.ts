import { buildMediaPath } from '../../src/domain/mediaPaths';

const LANDSCAPE = { width: 1400, height: 1050 };
const PORTRAIT = { width: 1050, height: 1400 };
const SQUARE = { width: 1200, height: 1200 };
const PANORAMA = { width: 1800, height: 720 };

/** The pixel size of each SVG file in `illustrations/photos`. */
export const SCENE_SIZES = {
  'autumn-park': LANDSCAPE,
  balloons: PORTRAIT,
  beach: PORTRAIT,
  'birthday-cake': SQUARE,
  'board-game': LANDSCAPE,
  bridge: LANDSCAPE,
  'cafe-table': LANDSCAPE,
  campfire: LANDSCAPE,
  'candlelit-dinner': PORTRAIT,
  'card-game': SQUARE,
  cinema: LANDSCAPE,
  coast: PANORAMA,
  'custard-tarts': SQUARE,
  fireworks: PORTRAIT,
  'forest-walk': PORTRAIT,
  'friends-at-sunset': LANDSCAPE,
  'latte-art': SQUARE,
  lighthouse: PORTRAIT,
  mountains: LANDSCAPE,
  picnic: SQUARE,
  pizza: LANDSCAPE,
  ramen: SQUARE,
  'reading-nook': PORTRAIT,
  rooftops: LANDSCAPE,
  sailing: LANDSCAPE,
  sardines: LANDSCAPE,
  'tram-street': PORTRAIT,
  vineyard: LANDSCAPE,
};

export type SceneName = keyof typeof SCENE_SIZES;

export const SCENE_NAMES = Object.keys(SCENE_SIZES) as SceneName[];

/** Returns a path such as `photos/ramen_12.jpg`, so that several photos can each own a copy of one scene. */
export function buildSceneCopyPath(sceneName: SceneName, copyIndex: number): string {
  return buildMediaPath('photos', `${sceneName}_${copyIndex}`);
}

/** Returns the source of `mediaPath` under `illustrations`: `photos/ramen_12.jpg` comes from `photos/ramen.svg`. */
export function getIllustrationPath(mediaPath: string): string {
  return mediaPath.replace(/(_\d+)?\.jpg$/, '.svg');
}
