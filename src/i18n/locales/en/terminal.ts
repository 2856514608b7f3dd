import type { Danger } from "redis/cli/classify";
import type { CorrectionCode } from "redis/cli/corrections";
import type { InputError } from "redis/cli/parseInput";

const dangers = {
  flushAll: {
    title: "Delete every key in every DB?",
    message: "FLUSHALL empties all of {{name}}, not only DB {{index}}. This can’t be undone.",
  },
  flushDatabase: {
    title: "Delete every key in DB {{index}}?",
    message: "FLUSHDB removes all of this DB’s keys from {{name}}. This can’t be undone.",
  },
  shutdown: {
    title: "Shut down the server?",
    message: "SHUTDOWN stops {{name}} for every client. Keyloft can’t start it again.",
  },
  configSet: {
    title: "Change the server’s configuration?",
    message: "CONFIG SET takes effect at once, for every client of {{name}}.",
  },
  debug: {
    title: "Run a DEBUG command?",
    message: "DEBUG can freeze or crash {{name}}, or change its data.",
  },
  keys: {
    title: "Go through every key in DB {{index}}?",
    message: "KEYS blocks all clients of {{name}} until it finishes. SCAN doesn’t.",
  },
  deleteKeys: {
    title: "Delete {{argumentCount, number}} keys in DB {{index}}?",
    message: "{{command}} removes them from {{name}}. This can’t be undone.",
  },
  swapDatabases: {
    title: "Swap two DBs?",
    message: "After SWAPDB, their clients on {{name}} see the other DB’s keys.",
  },
  replication: {
    title: "Change replication?",
    message:
      "{{command}} detaches {{name}} from its primary, or replaces all its data with another server’s.",
  },
  failover: {
    title: "Fail over to a replica?",
    message: "FAILOVER pauses writes on {{name}} and turns it into a replica.",
  },
  scriptFlush: {
    title: "Remove every cached script?",
    message:
      "After SCRIPT FLUSH, EVALSHA fails on {{name}} until clients load their scripts again.",
  },
  functionFlush: {
    title: "Delete every function library?",
    message: "FUNCTION FLUSH removes them all from {{name}}. This can’t be undone.",
  },
  setUser: {
    title: "Change a user’s access?",
    message: "ACL SETUSER applies at once, and can lock clients out of {{name}}, including you.",
  },
  deleteUser: {
    title: "Delete users?",
    message: "ACL DELUSER removes them from {{name}} and disconnects their clients.",
  },
  killClients: {
    title: "Disconnect clients?",
    message: "CLIENT KILL closes every matching connection to {{name}}.",
  },
  pauseClients: {
    title: "Pause every client?",
    message: "CLIENT PAUSE makes clients of {{name}} wait until the pause ends, including Keyloft.",
  },
  clusterReset: {
    title: "Reset this cluster node?",
    message:
      "After CLUSTER RESET, {{name}} forgets its slots and the other nodes. A replica also loses its data.",
  },
} as const satisfies Record<Danger["effect"], { title: string; message: string }>;

const inputErrors = {
  unclosedQuote: "A quote isn’t closed.",
  textAfterQuote: "A closing quote needs a space after it.",
  typographicQuotes: "Curly quotes (“ ” or ‘ ’) don’t group words.",
  unicodeSpace: "A non-breaking or invisible space doesn’t separate words.",
  longDash: "A long dash (– or —) isn’t a minus sign.",
  prompt: "The prompt or program name at the start isn’t part of the command.",
  cliOptions: "Remove redis-cli and its options. Commands run on the server and DB in the header.",
} as const satisfies Record<InputError["code"], string>;

const corrections = {
  typographicQuotes: "Use straight quotes",
  unicodeSpace: "Use plain spaces",
  longDash: "Use a minus sign",
  prompt: "Keep only the command",
} as const satisfies Record<CorrectionCode, string>;

export const terminal = {
  history: "History",
  export: "Export output",
  clear: "Clear output",
  empty: {
    title: "Run a command",
    message: "Type as you would in redis-cli, or start with one of these.",
    readOnlyMessage: "This connection is read-only, so only commands that read will run.",
  },
  input: {
    label: "Command",
    placeholder: "Type a command",
    run: "Run",
    stop: "Stop",
    older: "Previous command",
    newer: "Next command",
    insert: "Insert {{text}}",
    symbols: "Symbols",
    completions: "Completions",
    transaction: "MULTI · {{count, number}} queued",
    watching: "WATCH",
    errorInLine: "Line {{lineNumber}}: {{message}}",
  },
  inputErrors,
  corrections,
  entry: {
    running: "Waiting for the reply…",
    showItems: "Show all {{count, number}} items",
    showLines: "Show all {{count, number}} lines",
    showBytes: "Show all {{size}}",
    showTruncated: "Show {{size}} of {{fullSize}}",
    showAll: "Show all",
    collapse: "Show less",
    partial: "Only the first {{size}} of this reply is kept.",
    openPubSub: "Open Pub/Sub",
    latest: "Go to the latest output",
    actionsHint: "Shows actions for this command",
  },
  actions: {
    title: "Command",
    runAgain: "Run again",
    runInDatabase: "Run in DB {{index}}",
    edit: "Edit in the input",
    copyCommand: "Copy command",
    copyReply: "Copy reply",
    share: "Share",
  },
  preview: {
    title: "Run {{count, number}} commands?",
    message:
      "They run in order on {{name}}, starting in DB {{index}}, and stop at the first error.",
    run: "Run all",
    dangerous: "Dangerous",
    refused: "Won’t run",
  },
  dangers,
  flushKeyCount_one: "FLUSHDB removes 1 key from {{name}}. This can’t be undone.",
  flushKeyCount_other:
    "FLUSHDB removes {{count, number}} keys from {{name}}. This can’t be undone.",
  historyScreen: {
    search: "Search history",
    count_one: "1 command",
    count_other: "{{count, number}} commands",
    ok: "OK",
    error: "Error",
    time: {
      sameDay: "[Today] HH:mm:ss",
      lastDay: "[Yesterday] HH:mm",
      lastWeek: "dddd HH:mm",
      sameElse: "D MMM YYYY HH:mm",
    },
    recallHint: "Puts this command in the terminal",
    deleted: "Command deleted",
    clearAll: "Clear all",
    cleared: "History cleared",
    confirmClear: {
      title: "Clear all history?",
      message:
        "This removes every saved command of {{name}} from this phone. The server isn’t affected.",
    },
    empty: {
      title: "No commands yet",
      message: "Commands that you run in the terminal appear here, with passwords hidden.",
      action: "Open the terminal",
    },
    damaged: {
      title: "This history is damaged",
      message: "Keyloft can’t read it, so new commands aren’t saved. Clear it to start again.",
    },
    off: {
      title: "History is off",
      message: "The history limit in Settings is 0, so no commands are saved.",
    },
    noMatch: {
      title: "No commands match",
      message: "Try fewer or shorter words.",
      action: "Clear search",
    },
  },
} as const;
