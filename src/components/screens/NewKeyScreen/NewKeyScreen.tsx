export const NewKeyScreen = (): null => null;
