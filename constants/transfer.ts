export const MEBIBYTE = 1024 * 1024;

/** Entries in one import. Three entries a day for 30 years are 33,000. */
export const MAX_IMPORT_ENTRY_COUNT = 200_000;
/** Uncompressed JSON or CSV in one import. Hermes cannot hold a string above 256 Mi characters. */
export const MAX_IMPORT_TEXT_BYTES = 200 * MEBIBYTE;
export const MAX_IMPORT_PHOTO_BYTES = 100 * MEBIBYTE;
export const MAX_ARCHIVE_FILE_COUNT = 500_000;

export const EXPORT_FORMAT_NAME = 'volvelle';
export const EXPORT_FORMAT_VERSION = 1;

/** Bounds of one export part. jszip writes no ZIP64, so a part stays under 2 GiB and 65,535 files. */
export const EXPORT_PART_LIMITS = {
  photoBytes: 1_700 * MEBIBYTE,
  photoCount: 60_000,
  textLength: 16 * MEBIBYTE,
};
