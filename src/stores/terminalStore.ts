import { type StoreApi, createStore } from "zustand/vanilla";

import { hasErrorCode } from "helpers/AppError";
import type { ByteString } from "helpers/bytes";
import { type CommandDocs, fetchCommandDocs } from "redis/cli/commandDocs";
import { type Draft, findEditEnd } from "redis/cli/draft";
import { type CommandLine, type InputError, parseInput, sliceFromLine } from "redis/cli/parseInput";
import { expectInteger } from "redis/reply";
import { INITIAL_CONNECTION_STATE } from "services/terminal/connectionState";
import { type ScrollbackEntry, formatTranscript } from "services/terminal/scrollback";
import type { SessionContext } from "stores/createSessionStores";
import { type RunnerState, TerminalRunner } from "stores/terminalRunner";

export interface TerminalState extends RunnerState {
  draft: Draft;
  /** Why the draft was not run. The next edit clears it. */
  inputError: InputError | undefined;
  docs: CommandDocs | undefined;
  getLoadedKeyNames: () => readonly ByteString[];

  /** Replaces the draft. The cursor defaults to the end of `text`. */
  setDraft: (text: string, cursorIndex?: number) => void;
  /** Applies an edit from the keyboard. One typed line break submits the draft instead. */
  editDraft: (text: string) => void;
  moveCursor: (cursorIndex: number) => void;
  /** Steps through the history. After the newest entry comes the text that was being typed. */
  recallCommand: (direction: "older" | "newer") => void;
  /** Runs a draft of one line, or opens the preview for several. */
  submitDraft: () => Promise<void>;
  runPreview: () => Promise<void>;
  closePreview: () => void;
  /** Runs the text of an earlier entry, and leaves the draft as it is. */
  runAgain: (commandText: string) => Promise<void>;
  stopCommand: () => void;
  setExpanded: (entryId: number, isExpanded: boolean) => void;
  /** Keeps the entry of a command that is still running. */
  clearScrollback: () => void;
  /** Offers `entries` as a text file in the share sheet. */
  shareEntries: (entries: readonly ScrollbackEntry[]) => Promise<void>;
  /** Fetches COMMAND DOCS unless it has been fetched or refused. Never rejects. */
  loadDocs: () => Promise<void>;
  fetchKeyCount: (databaseIndex: number) => Promise<number>;
}

export type TerminalStore = StoreApi<TerminalState>;

const createDraft = (text: string, cursorIndex = text.length): Draft => ({ text, cursorIndex });

export const createTerminalStore = (
  context: SessionContext,
  getLoadedKeyNames: () => readonly ByteString[],
): TerminalStore =>
  createStore<TerminalState>((set, get) => {
    const { session, history, adapters } = context;
    const runner = new TerminalRunner(context, { getState: get, setState: set });
    const historyEntries = history.getEntries(session.connection.id);
    let recall: { historyIndex: number; typedText: string } | undefined;
    let hasRequestedDocs = false;

    /** Empties the input while `lines` run, then puts the rest before any text typed since. */
    const runDraft = async (lines: readonly CommandLine[]): Promise<void> => {
      const { draft, setDraft } = get();
      setDraft("");
      const [firstSkippedLine] = await runner.runLines(lines);
      if (firstSkippedLine) {
        // `line.text` would lose each secret and the arguments after it.
        const skippedText = sliceFromLine(draft.text, firstSkippedLine.lineNumber);
        const typedText = get().draft.text;
        setDraft(typedText === "" ? skippedText : `${skippedText}\n${typedText}`);
      }
    };

    const canRun = (): boolean =>
      !get().isRunning && session.status.getState().state === "connected";

    return {
      entries: [],
      connectionState: INITIAL_CONNECTION_STATE,
      confirmation: undefined,
      isRunning: false,
      draft: createDraft(""),
      inputError: undefined,
      previewLines: undefined,
      docs: undefined,
      getLoadedKeyNames,

      setDraft: (text, cursorIndex) => {
        recall = undefined;
        set({ draft: createDraft(text, cursorIndex), inputError: undefined });
      },

      editDraft: (text) => {
        const previousText = get().draft.text;
        const cursorIndex = findEditEnd(previousText, text);
        // In a multi-line input, some keyboards send Return as text rather than as an action.
        if (
          text[cursorIndex - 1] === "\n" &&
          text.slice(0, cursorIndex - 1) + text.slice(cursorIndex) === previousText
        ) {
          void get().submitDraft();
        } else {
          get().setDraft(text, cursorIndex);
        }
      },

      moveCursor: (cursorIndex) => {
        const { text } = get().draft;
        set({ draft: createDraft(text, Math.min(cursorIndex, text.length)) });
      },

      recallCommand: (direction) => {
        const historyIndex = (recall?.historyIndex ?? -1) + (direction === "older" ? 1 : -1);
        const typedText = recall?.typedText ?? get().draft.text;
        const text =
          historyIndex === -1 ? typedText : historyEntries.getState().value[historyIndex]?.command;
        if (text !== undefined) {
          get().setDraft(text);
          recall = { historyIndex, typedText };
        }
      },

      submitDraft: async () => {
        const input = parseInput(get().draft.text);
        if (input.error) {
          set({ inputError: input.error });
        } else if (canRun() && input.lines.length > 1) {
          set({ previewLines: input.lines });
        } else if (canRun()) {
          await runDraft(input.lines);
        }
      },

      runPreview: async () => {
        const { previewLines } = get();
        set({ previewLines: undefined });
        if (previewLines && canRun()) {
          await runDraft(previewLines);
        }
      },

      closePreview: () => set({ previewLines: undefined }),

      runAgain: async (commandText) => {
        const input = parseInput(commandText);
        if (!input.error && canRun()) {
          await runner.runLines(input.lines);
        }
      },

      stopCommand: () => runner.stop(),

      setExpanded: (entryId, isExpanded) => runner.updateEntry(entryId, { isExpanded }),

      clearScrollback: () =>
        set({ entries: get().entries.filter(({ output, error }) => !output && !error) }),

      shareEntries: async (entries) =>
        adapters.fileSharing.shareFile({
          name: "keyloft-terminal.txt",
          mimeType: "text/plain",
          text: await formatTranscript(entries),
        }),

      loadDocs: async () => {
        if (hasRequestedDocs) {
          return;
        }
        hasRequestedDocs = true;
        try {
          set({ docs: await fetchCommandDocs(session.getSender("any")) });
        } catch (error) {
          // Completion works without the docs. Only a temporary failure allows another request.
          hasRequestedDocs = hasErrorCode(
            error,
            "unknownCommand",
            "noPermission",
            "unexpectedReply",
            "other",
          );
        }
      },

      fetchKeyCount: async (databaseIndex) =>
        expectInteger(await session.getSender(databaseIndex).send(["DBSIZE"])),
    };
  });
