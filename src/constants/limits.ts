export const MAX_NAME_LENGTH = 60;
export const MAX_PERSON_NOTES_LENGTH = 5000;
export const MAX_MOMENT_NOTE_LENGTH = 20_000;
export const MAX_PLACE_NAME_LENGTH = 200;
export const MAX_TITLE_LENGTH = 200;
export const MAX_MOMENT_PHOTO_COUNT = 20;
export const MIN_REEL_PHOTO_COUNT = 2;
export const MAX_REEL_PHOTO_COUNT = 30;
