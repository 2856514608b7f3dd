export const valueViewer = {
  format: "Format",
  formats: { text: "Text", json: "JSON", hex: "Hex" },
  empty: "Empty value",
  truncated: {
    title: "Showing the first {{shownSize}} of {{fullSize}}",
    message: "This value is truncated, so it can’t be edited or copied.",
  },
  window: {
    find: "Find in value",
    notFound: "Not found",
    previous: "Previous part",
    next: "Next part",
    range: "Characters {{start, number}}–{{end, number}} of {{length, number}}",
  },
} as const;
