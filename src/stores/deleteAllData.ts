import { guardStore, removeKeys } from "services/storage/guardStore";
import type { AppStores } from "stores/createAppStores";

/**
 * Closes every session, and removes every cached export, secret and record. After it resolves,
 * `stores` accept no more writes, so the app must restart. After it rejects, it can run again.
 */
export const deleteAllData = async (stores: AppStores): Promise<void> => {
  const { adapters, records, repository, sessions } = stores;
  const { sessionStores, discard } = sessions.getState();
  Object.keys(sessionStores).forEach(discard);

  await adapters.fileSharing.removeSharedFiles();
  // Secrets go first: a failure must not leave them behind an empty Connections list.
  await removeKeys(guardStore(adapters.secrets, "secretStoreUnavailable"), () => true);
  await records.removeAllAndClose();
  // Waits for any save in progress, and removes its secrets. The next start retries a failure.
  await repository.removeOrphans().catch(() => undefined);
};
