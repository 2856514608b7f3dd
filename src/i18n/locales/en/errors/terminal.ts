export const terminalErrors = {};
