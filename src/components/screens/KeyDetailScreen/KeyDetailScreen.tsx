export const KeyDetailScreen = (): null => null;
