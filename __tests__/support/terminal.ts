import { setUpHeadlessApp } from "__tests__/support/headlessApp";
import { formatReplyText } from "redis/cli/formatReply";
import { tokenizeLine } from "redis/cli/tokenize";
import type { ConnectionSettings } from "services/connections/connection";
import type { SessionStores } from "stores/createSessionStores";

export const parseCommand = (line: string) => tokenizeLine(line).map((token) => token.bytes);

/** Drives the terminal of `stores` as its screen does. */
export const createTerminalDriver = (stores: SessionStores) => {
  const getState = stores.terminal.getState;

  /** Returns the reply text of each entry, or the code of the error that it shows instead. */
  const getOutcomes = () =>
    getState().entries.map(({ output, error }) =>
      output ? formatReplyText(output) : (error as { code?: string } | undefined)?.code,
    );

  /** Runs `input`, accepts its preview, and returns the outcome of the newest entry. */
  const runCommand = async (input: string) => {
    getState().setDraft(input);
    await getState().submitDraft();
    await getState().runPreview();
    return getOutcomes().at(-1);
  };

  const getHistory = () => stores.history.getEntries(stores.session.connection.id).getState().value;
  const getStatus = () => stores.session.status.getState();
  return { ...stores, getState, getOutcomes, getHistory, getStatus, runCommand };
};

export type TerminalDriver = ReturnType<typeof createTerminalDriver>;

/** Starts a fresh app for each test of the enclosing `describe` block. */
export const setUpTerminalApp = () => {
  const app = setUpHeadlessApp();
  return {
    app,
    openTerminal: async (settings: Partial<ConnectionSettings>) =>
      createTerminalDriver(await app.openSession(settings)),
    disableConfirmation: () =>
      app.stores.settings.getState().update((value) => ({ ...value, confirmDangerous: false })),
  };
};
