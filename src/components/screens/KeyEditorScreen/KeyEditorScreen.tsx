export const KeyEditorScreen = (): null => null;
