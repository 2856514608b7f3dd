export const settings = {
  title: "Settings",
  exportConnections: "Export connections",
  saved: "Setting saved",
  numberRange: "Enter a whole number from {{minimum}} to {{maximum}}.",
  groups: {
    appearance: "Appearance",
    commands: "Terminal and keys",
    security: "Safety",
    about: "About",
  },
  appearances: { system: "System", dark: "Dark", light: "Light" },
  historyLimit: {
    title: "History limit",
    field: "Commands to keep",
    explanation:
      "Each connection keeps this many past commands. A lower limit deletes the oldest at once, and 0 keeps none.",
  },
  scanCount: {
    title: "SCAN COUNT",
    field: "Keys per request",
    explanation:
      "How many keys the server looks at for each request. More finds rare keys sooner, but keeps the server busy for longer.",
  },
  confirmDangerous: {
    title: "Confirm dangerous commands",
    subtitle: "Such as FLUSHDB",
  },
  trustedHosts: "Trusted SSH hosts",
  version: "Version",
  privacy: {
    title: "Privacy",
    statement:
      "Keyloft collects no data and talks only to your own servers. Passwords and keys stay in this phone’s secure storage.",
  },
  fonts: {
    title: "Fonts",
    credits: "Inter and JetBrains Mono, under the SIL Open Font License 1.1.",
  },
  deleteAll: {
    action: "Delete all app data",
    title: "Delete all app data?",
    message:
      "Every connection, password, key, trusted host, template, setting and past command is erased from this phone. Your servers aren’t changed.",
    confirm: "Delete all",
    failed: "Not everything was deleted",
    failedMessage: "{{cause}}. Try again, and restart Keyloft if it keeps happening.",
  },
} as const;
