/** Rows that are sorted together, revealed together, and summarised in one pipeline. */
export const KEY_PAGE_SIZE = 200;
/** A page load starts no further SCAN after this duration. */
export const PAGE_LOAD_DURATION_MS = 2000;
/** A search or a bulk delete stops scanning once it holds this many names in memory. */
export const MAX_KEY_NAME_COUNT = 500_000;
export const DELETE_BATCH_SIZE = 500;
