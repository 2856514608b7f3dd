import { type StoreApi, createStore } from "zustand/vanilla";

import { hasErrorCode, toError } from "helpers/AppError";
import type { ByteString } from "helpers/bytes";
import { createTaskQueue } from "helpers/createTaskQueue";
import type { CommandSender } from "redis/command";
import { WriteError } from "redis/commands/WriteError";
import {
  type AnyCollection,
  type Collection,
  type CollectionQuery,
  isKeyRemoved,
} from "redis/commands/collection";
import type { NewKeyContent } from "redis/commands/createKey";
import { deleteKey, persistKey, renameKey, setKeyTtl } from "redis/commands/keyActions";
import type { ListEnd } from "redis/commands/lists";
import { type KeyContent, openKey } from "redis/commands/openKey";
import { loadNextPage, queryCollection } from "redis/commands/paging";
import { readKeyMetadata } from "redis/commands/readKeyMetadata";
import { isCollection } from "services/keyEditing/keyElements";
import {
  type KeyElement,
  type ValueEdit,
  addElement,
  removeElement,
  saveValue,
} from "services/keyEditing/keyWrites";
import type { SessionContext } from "stores/createSessionStores";
import type { KeyEvent } from "stores/keyEvents";
import {
  type LoadedKey,
  type OpenKeyState,
  createUnloadedState,
  toExpiryTime,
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

/** One key of one DB. Its loads and writes run one at a time, each on the previous one's result. */
export class OpenKey {
  readonly state: StoreApi<OpenKeyState>;
  readonly databaseIndex: number;
  private readonly enqueue = createTaskQueue();
  private isVisible = false;
  private isStale = true;
  private scanAbort = new AbortController();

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
      const { signal } = this.scanAbort;
      await this.loadRows("page", signal, (loaded) => loadNextPage(this.sender, loaded, signal));
    }
  }

  /** Loads the first page of the changed query. Rows of an earlier query are never shown after. */
  changeQuery(change: CollectionQuery): Promise<void> {
    const query = { ...this.state.getState().query, ...change };
    this.state.setState({ query });
    this.scanAbort.abort();
    this.scanAbort = new AbortController();
    const { signal } = this.scanAbort;
    return this.loadRows("query", signal, (loaded) =>
      queryCollection(this.sender, loaded, query, signal),
    );
  }

  saveValue(edit: ValueEdit): Promise<void> {
    return this.writeContent((content, name) => saveValue(this.sender, name, content, edit));
  }

  addElement(addition: NewKeyContent, listEnd: ListEnd = "right"): Promise<void> {
    return this.writeContent(async (content) => {
      const updated = await addElement(this.sender, content, addition, listEnd);
      // A push has no precondition, so only the length shows that the loaded indexes have shifted.
      if (content.type === "list" && updated.length !== content.length + 1) {
        this.invalidate();
      }
      return updated;
    });
  }

  removeElement(element: KeyElement): Promise<void> {
    return this.writeContent((content) => removeElement(this.sender, content, element));
  }

  rename(newName: ByteString): Promise<void> {
    return this.runWrite(async (key, name) => {
      await renameKey(this.sender, name, newName);
      const content = isCollection(key.content) ? { ...key.content, key: newName } : key.content;
      this.state.setState({ name: newName, key: { ...key, content } });
      if (newName !== name) {
        this.emitEvent({ kind: "renamed", name, newName });
      }
    });
  }

  /** Sets the TTL, or removes it when `ttlSeconds` is null. */
  setTtl(ttlSeconds: number | null): Promise<void> {
    return this.runWrite(async (key, name) => {
      await (ttlSeconds === null
        ? persistKey(this.sender, name)
        : setKeyTtl(this.sender, name, ttlSeconds));
      this.setKey({ ...key, expiresAt: toExpiryTime(ttlSeconds) });
    });
  }

  delete(): Promise<void> {
    return this.runWrite(async (_key, name) => {
      await deleteKey(this.sender, name);
      this.markDeleted();
    });
  }

  private get sender(): CommandSender {
    return this.context.session.getSender(this.databaseIndex);
  }

  private emitEvent(event: KeyEvent): void {
    if (this.context.session.status.getState().currentDb === this.databaseIndex) {
      this.context.keyEvents.emit(event);
    }
  }

  private setKey(key: LoadedKey | null): void {
    this.state.setState({ key });
    const { name, typeName = "" } = this.state.getState();
    this.emitEvent(
      key
        ? { kind: "changed", name, type: typeName, expiresAt: key.expiresAt }
        : { kind: "removed", name },
    );
  }

  private markDeleted(): void {
    this.state.setState({ isDeleted: true });
    this.emitEvent({ kind: "removed", name: this.state.getState().name });
  }

  private handleFailure(error: unknown): void {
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

  private runWrite(write: (key: LoadedKey, name: ByteString) => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      const { key, name } = this.state.getState();
      try {
        if (!key) {
          throw new WriteError("keyGone", "key is not loaded");
        }
        await write(key, name);
      } catch (error) {
        this.handleFailure(error);
        throw error;
      }
    });
  }

  private writeContent(
    write: (content: KeyContent, name: ByteString) => Promise<KeyContent>,
  ): Promise<void> {
    return this.runWrite(async (key, name) => {
      const content = await write(key.content, name);
      if (isCollection(content) && isKeyRemoved(content)) {
        this.markDeleted();
        return;
      }
      this.setKey({ ...key, content });
      // The write does not wait for this. After a failure, the previous figures stay on screen.
      this.enqueue(() => this.reloadMetadata()).catch(() => undefined);
    });
  }

  private async reloadMetadata(): Promise<void> {
    const { key, name } = this.state.getState();
    if (key) {
      const metadata = await readKeyMetadata(this.sender, name);
      this.setKey(metadata && toLoadedKey(key.content, metadata));
    }
  }
}
