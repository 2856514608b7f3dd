import { useEffect, useState } from "react";

import { DEFAULT_DATABASE_COUNT } from "config/limits";
import { useSessionStatus, useSessionStores } from "hooks/useSession";
import { fetchInfo, getKeyCounts } from "redis/serverInfo";

interface DatabaseList {
  /** `keyCount` is undefined until INFO answers, and when the server denies it. */
  databases: { index: number; keyCount: number | undefined }[];
  /** Whether the server may have a DB that `databases` omits. */
  isPartial: boolean;
}

/** Empty DBs from this index on are reached by typing their index. */
const MAX_LISTED_DATABASE_COUNT = 32;

export const useDatabaseList = (): DatabaseList => {
  const { session } = useSessionStores();
  const { currentDb, serverDetails } = useSessionStatus((status) => status);
  const [keyCounts, setKeyCounts] = useState<Map<number, number>>();

  useEffect(() => {
    fetchInfo(session.getSender("any"), "KEYSPACE").then(
      (info) => setKeyCounts(getKeyCounts(info)),
      // The counts are optional, and the header reports a lost connection.
      () => undefined,
    );
  }, [session]);

  const databaseCount = serverDetails?.databaseCount;
  const length = Math.min(databaseCount ?? DEFAULT_DATABASE_COUNT, MAX_LISTED_DATABASE_COUNT);
  const indexes = new Set([...Array(length).keys(), ...(keyCounts?.keys() ?? []), currentDb]);
  return {
    databases: [...indexes]
      .sort((left, right) => left - right)
      .map((index) => ({ index, keyCount: keyCounts && (keyCounts.get(index) ?? 0) })),
    isPartial: databaseCount === undefined || databaseCount > length,
  };
};
