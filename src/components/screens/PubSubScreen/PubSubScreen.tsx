export const PubSubScreen = (): null => null;
