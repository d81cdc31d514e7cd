import type { PixelSize } from '../types/adapters/media';

/** The size of every reel and story poster. */
export const STORY_SIZE: PixelSize = { width: 1080, height: 1920 };

export const STORY_ASPECT_RATIO = STORY_SIZE.width / STORY_SIZE.height;

/** The band at the top of a reel that holds its title. */
export const TITLE_SIZE: PixelSize = { width: 1080, height: 780 };

/** The band at the bottom of a reel that holds a caption. */
export const CAPTION_SIZE: PixelSize = { width: 1080, height: 600 };
