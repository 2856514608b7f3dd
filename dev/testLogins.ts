/** Passwords of the servers that tests start. */
export const REDIS_PASSWORD = "keyloft-test-password";
export const OTHER_REDIS_PASSWORD = "keyloft-other-password";
