export const TerminalScreen = (): null => null;
