import type { ErrorTexts } from "i18n/errorText";
import type { TerminalErrorCode } from "services/terminal/TerminalError";

const terminal: ErrorTexts<TerminalErrorCode> = {
  subscription: {
    title: "Subscriptions don’t run here",
    message: "Use the Pub/Sub tab to subscribe and unsubscribe.",
  },
  monitor: {
    title: "MONITOR doesn’t run here",
    message: "Use the Pub/Sub tab for live messages, or the Monitor tab for server activity.",
  },
  protocolVersion: {
    title: "RESP3 isn’t supported",
    message: "Keyloft speaks RESP2. Use HELLO 2.",
  },
  replyMode: {
    title: "Replies stay on",
    message: "The terminal needs a reply to every command, so CLIENT REPLY wasn’t sent.",
  },
  replicationStream: {
    title: "This phone can’t be a replica",
    message: "This command is for copying the whole data set to a replica, so it wasn’t sent.",
  },
  scriptDebugger: {
    title: "The Lua debugger isn’t supported",
    message: "Use redis-cli --ldb to step through a script.",
  },
  selectInTransaction: {
    title: "SELECT can’t be queued",
    message: "The header has to show the DB in use. Run EXEC or DISCARD first.",
  },
  maskedSecret: {
    title: "The password is hidden",
    message: "Keyloft didn’t keep it, so nothing was sent. Type it in place of ****.",
  },
  readOnly: {
    title: "This connection is read-only",
    message: "Nothing was sent. To run this, turn off Read-only in the connection’s settings.",
  },
  stopped: {
    title: "Stopped",
    message: "If the server had already started this command, it may still take effect.",
  },
  blockingTimeout: {
    title: "Nothing arrived in 15 seconds",
    message: "The terminal stopped waiting and reset its own connection. You’re still connected.",
  },
  connectionReset: {
    title: "Terminal connection reset",
    message: "The next command uses the saved login and DB {{databaseIndex}}.",
  },
  transactionDiscarded: {
    title: "Transaction discarded",
    message:
      "The terminal’s connection was replaced. Queued commands didn’t run, and no key is watched.",
  },
  loginReset: {
    title: "Back to the saved login",
    message: "The login you typed ended with the terminal’s connection.",
  },
  linesSkipped: {
    title: "The remaining lines didn’t run",
    message: "Lines left: {{count, number}}.",
  },
  historyNotSaved: {
    title: "History isn’t being saved",
    message:
      "Commands still run. This phone’s storage is unavailable, or the saved history is damaged.",
  },
};

export const terminalErrors = { terminal };
