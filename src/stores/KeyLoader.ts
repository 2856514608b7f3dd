import { type StoreApi, createStore } from "zustand/vanilla";

import { hasErrorCode, toError } from "helpers/AppError";
import type { ByteString } from "helpers/bytes";
import { createTaskQueue } from "helpers/createTaskQueue";
import type { CommandSender } from "redis/command";
import { WriteError } from "redis/commands/WriteError";
import type { AnyCollection, Collection, CollectionQuery } from "redis/commands/collection";
import { openKey } from "redis/commands/openKey";
import { loadNextPage, queryCollection } from "redis/commands/paging";
import { isCollection } from "services/keyEditing/keyElements";
import type { SessionContext } from "stores/createSessionStores";
import type { KeyEvent } from "stores/keyEvents";
import {
  type LoadedKey,
  type OpenKeyState,
  createUnloadedState,
  toLoadedKey,
} from "stores/openKeyState";

/** Error codes which show that the loaded content differs, or may differ, from the server's. */
const STALE_CONTENT_CODES = [
  "typeChanged",
  "wrongType",
  "conflict",
  "listChanged",
  "writeOutcomeUnknown",
];

/** Loads one key of one DB. Its tasks run one at a time, each on the previous one's result. */
export class KeyLoader {
  readonly state: StoreApi<OpenKeyState>;
  readonly databaseIndex: number;
  protected readonly enqueue = createTaskQueue();
  private isVisible = false;
  private isStale = true;
  private queryController = new AbortController();

  constructor(
    private readonly context: Pick<SessionContext, "session" | "keyEvents">,
    name: ByteString,
    knownTypeName: string | undefined,
  ) {
    this.databaseIndex = context.session.status.getState().currentDb;
    this.state = createStore(() => createUnloadedState(name, knownTypeName));
  }

  /** A stale key reloads only while visible, so that its rows hold still under an open editor. */
  setVisible(isVisible: boolean): void {
    this.isVisible = isVisible;
    if (isVisible && this.isStale) {
      void this.refresh();
    }
  }

  /** Reloads the key now, or when it is next visible. */
  invalidate(): void {
    this.isStale = true;
    this.setVisible(this.isVisible);
  }

  refresh(): Promise<void> {
    this.isStale = false;
    return this.runLoad("key", async () => {
      const { name, typeName, query } = this.state.getState();
      const opened = await openKey(this.sender, name, typeName, query);
      if (opened && opened.typeName !== typeName) {
        this.state.setState({ typeName: opened.typeName, query: {} });
      }
      this.setKey(opened && toLoadedKey(opened.content, opened));
    });
  }

  /** Does nothing while another load is running, or after the last page. */
  async loadMore(): Promise<void> {
    if (this.state.getState().runningLoad === undefined) {
      const { signal } = this.queryController;
      await this.loadRows("page", signal, (loaded) => loadNextPage(this.sender, loaded, signal));
    }
  }

  /** Loads the first page of the changed query. Rows of an earlier query are never shown after. */
  changeQuery(change: CollectionQuery): Promise<void> {
    const query = { ...this.state.getState().query, ...change };
    this.state.setState({ query });
    this.queryController.abort();
    this.queryController = new AbortController();
    const { signal } = this.queryController;
    return this.loadRows("query", signal, (loaded) =>
      queryCollection(this.sender, loaded, query, signal),
    );
  }

  protected get sender(): CommandSender {
    return this.context.session.getSender(this.databaseIndex);
  }

  protected emitEvent(event: KeyEvent): void {
    if (this.context.session.status.getState().currentDb === this.databaseIndex) {
      this.context.keyEvents.emit(event);
    }
  }

  protected setKey(key: LoadedKey | null): void {
    this.state.setState({ key });
    const { name, typeName = "" } = this.state.getState();
    this.emitEvent(
      key
        ? { kind: "changed", name, type: typeName, expiresAt: key.expiresAt }
        : { kind: "removed", name },
    );
  }

  protected handleFailure(error: unknown): void {
    if (hasErrorCode(error, "keyGone")) {
      this.setKey(null);
    } else if (hasErrorCode(error, ...STALE_CONTENT_CODES)) {
      this.invalidate();
    }
  }

  private runLoad(kind: OpenKeyState["runningLoad"], load: () => Promise<void>): Promise<void> {
    // Set before the task starts, so that a second `loadMore` in the same tick sees it.
    this.state.setState({ runningLoad: kind });
    return this.enqueue(async () => {
      this.state.setState({ runningLoad: kind, loadError: undefined });
      try {
        await load();
      } catch (error) {
        if (kind !== "key" && error instanceof WriteError) {
          this.handleFailure(error);
        } else {
          this.state.setState({ loadError: toError(error) });
        }
      }
      this.state.setState({ runningLoad: undefined });
    });
  }

  private loadRows(
    kind: "query" | "page",
    signal: AbortSignal,
    load: (loaded: Collection) => Promise<Collection>,
  ): Promise<void> {
    const isSuperseded = (): boolean => signal.aborted;
    return this.runLoad(kind, async () => {
      const { key } = this.state.getState();
      if (key && isCollection(key.content) && !isSuperseded()) {
        const content = (await load(key.content)) as AnyCollection;
        this.state.setState({ key: isSuperseded() ? key : { ...key, content } });
      }
    });
  }
}
