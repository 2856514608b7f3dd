export const connections = {
  title: "Connections",
  add: "Add connection",
  settings: "Settings",
  openSettings: "Open Settings",
  openSessions: "Open sessions",
  switchTo: "Switch to {{name}}",
  saved: "Saved",
  tls: "TLS",
  ssh: "SSH",
  cardHint: "Long-press to edit, duplicate or delete",
  duplicate: "Duplicate",
  copySuffix: " copy",
  numberedCopySuffix: " copy {{number}}",
  duplicated: "Duplicated without passwords or private keys",
  deleted: "Connection deleted",
  empty: {
    title: "No connections yet",
    message: "Add a Redis or Valkey server. Passwords stay in this phone’s secure storage.",
  },
  confirmDelete: {
    title: "Delete {{name}}?",
    message:
      "Its saved passwords, private keys and command history are removed from this phone. Nothing changes on the server.",
  },
  sessionLimit: {
    title: "Close a session first",
    message: "{{limit}} sessions can be open at once. Choose the one to disconnect.",
  },
} as const;
