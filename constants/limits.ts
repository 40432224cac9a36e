/** Text limits count code points. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_CATEGORY_NAME_LENGTH = 30;
export const MAX_PLACE_NAME_LENGTH = 120;
export const MAX_PLACE_REGION_LENGTH = 200;
export const MAX_SONG_TEXT_LENGTH = 200;
export const MAX_URL_LENGTH = 2_000;

export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_EDGE_PIXELS = 2048;

export const DELETED_RETENTION_DAYS = 30;
export const MAX_ANCESTOR_COUNT = 20;
