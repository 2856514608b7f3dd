export const TemplatesScreen = (): null => null;
