export const TemplateEditorScreen = (): null => null;
