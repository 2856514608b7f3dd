export const ExportConnectionsButton = (): null => null;
