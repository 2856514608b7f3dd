export const transportErrors = {};
