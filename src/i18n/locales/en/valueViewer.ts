export const valueViewer = {} as const;
