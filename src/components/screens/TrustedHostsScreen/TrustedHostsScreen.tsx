export const TrustedHostsScreen = (): null => null;
