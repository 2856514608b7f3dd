export const MonitorScreen = (): null => null;
