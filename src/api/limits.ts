/** The largest recorded response of a built-in source has 614,000 bytes, decompressed. */
export const MAX_RESPONSE_BYTES = 4_000_000;

/** Per response. A week of USGS earthquakes has about 400 records. */
export const MAX_RECORD_COUNT = 5000;

/** The newest items of a longer feed are kept. The longest built-in feed has about 140. */
export const MAX_FEED_ITEM_COUNT = 1000;

/** Markup past this length is not read, since only a summary's start is stored. */
export const MAX_SUMMARY_HTML_LENGTH = 8000;

/** A map record with a longer name is skipped. A list of 29 countries fits. */
export const MAX_NAME_LENGTH = 450;
