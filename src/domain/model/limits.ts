// Text lengths count code points after trimming.
export const MAX_TITLE_LENGTH = 40;
export const MAX_PLACE_NAME_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_ICON_LENGTH = 32;

/** Counts UTF-16 units: 1,000 URLs of 2,048 four-byte code points would exceed the file limit. */
export const MAX_URL_LENGTH = 2048;

export const MAX_RECORD_COUNT = 1000;
export const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;

export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 5000;
export const MAX_PRIORITY = 100;
export const MINUTES_PER_DAY = 1440;
