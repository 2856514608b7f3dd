export const writeErrors = {};
