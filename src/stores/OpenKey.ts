import type { ByteString } from "helpers/bytes";
import { WriteError } from "redis/commands/WriteError";
import { isKeyRemoved } from "redis/commands/collection";
import type { NewKeyContent } from "redis/commands/createKey";
import { deleteKey, persistKey, renameKey, setKeyTtl } from "redis/commands/keyActions";
import type { ListEnd } from "redis/commands/lists";
import type { KeyContent } from "redis/commands/openKey";
import { readKeyMetadata } from "redis/commands/readKeyMetadata";
import { isCollection } from "services/keyEditing/keyElements";
import {
  type KeyElement,
  type ValueEdit,
  addElement,
  removeElement,
  saveValue,
} from "services/keyEditing/keyWrites";
import { KeyLoader } from "stores/KeyLoader";
import { type LoadedKey, toExpiryTime, toLoadedKey } from "stores/openKeyState";

/** Adds the writes to a `KeyLoader`. They share its queue, and update its state on success. */
export class OpenKey extends KeyLoader {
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

  private markDeleted(): void {
    this.state.setState({ isDeleted: true });
    this.emitEvent({ kind: "removed", name: this.state.getState().name });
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
