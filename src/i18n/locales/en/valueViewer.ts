export const valueViewer = {
  format: "Format",
  formats: { text: "Text", json: "JSON", hex: "Hex" },
  empty: "Empty value",
  truncated: {
    title: "Showing the first {{shownSize}} of {{fullSize}}",
    message: "This value is truncated, so it can’t be edited or copied.",
  },
} as const;
