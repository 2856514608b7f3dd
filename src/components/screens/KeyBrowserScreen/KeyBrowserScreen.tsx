export const KeyBrowserScreen = (): null => null;
