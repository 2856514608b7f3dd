export const ConnectionEditorScreen = (): null => null;
