export const MAX_LINE_COUNT = 2000;
export const MAX_BATCH_SIZE = 200;
export const MAX_QUEUE_LENGTH = 20_000;
export const MAX_JSON_BYTES = 2 * 1024 * 1024;
export const MAX_ID_LIST_LENGTH = 200;
export const MAX_PAGE_SIZE = 1000;
export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 200_000;
export const MAX_WORKBOOK_ROW_COUNT = 150_000;
export const MAX_BULK_RECORD_COUNT = 10_000;
export const MAX_MERGED_DOCUMENT_COUNT = 100;

/** An item with more serials than this in a warehouse has them summed instead of listed. */
export const MAX_LISTED_SERIAL_COUNT = 1000;

/** Largest quantity, price or cost in one field. */
export const MAX_DECIMAL = 999_999_999;

/** Largest balance, stock value or order total: 11 integer and 4 fraction digits. */
export const MAX_DECIMAL_SUM = 99_999_999_999;
