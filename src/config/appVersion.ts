/** The `version` of package.json, which a test compares. Importing it would bundle the whole file. */
export const APP_VERSION = "1.0.0";
