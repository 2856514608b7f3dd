export const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

export const CONNECT_TIMEOUT_MS = 10_000;
export const COMMAND_TIMEOUT_MS = 15_000;
export const KEEPALIVE_INTERVAL_MS = 30_000;
export const BACKGROUND_TIMEOUT_MS = 5 * 60_000;

export const MAX_SESSION_COUNT = 5;
export const DEFAULT_DATABASE_COUNT = 16;

/** Bytes retained of one value in a reply. */
export const MAX_VALUE_LENGTH = MEGABYTE;
/** Bytes retained of all values in one reply, after which `OVERFLOW_VALUE_LENGTH` applies. */
export const MAX_REPLY_LENGTH = 32 * MEGABYTE;
export const OVERFLOW_VALUE_LENGTH = KILOBYTE;
export const MAX_REPLY_ELEMENT_COUNT = 1_000_000;
export const MAX_REPLY_DEPTH = 64;
