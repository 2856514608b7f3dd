export const home = {
  tabs: { Keys: "Keys", Terminal: "Terminal", PubSub: "Pub/Sub", Monitor: "Monitor" },
  disconnect: "Disconnect",
  reconnect: "Reconnect",
  reconnecting: "Reconnecting…",
  editConnection: "Edit connection",
  disconnectedMessage: "This session is closed. Reconnect to carry on.",
  sessions: { open: "{{name}}, {{status}}, switch session", title: "Switch session" },
  databases: {
    open: "DB {{index}}, switch DB",
    title: "Switch DB",
    keyCount_one: "{{count, number}} key",
    keyCount_other: "{{count, number}} keys",
    empty: "empty",
    index: "Other DB index",
    invalidIndex: "Enter a whole number, such as 20.",
    switch: "Switch",
  },
} as const;
