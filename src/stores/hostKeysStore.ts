import type { SocketAddress } from "adapters/DeviceAdapters";
import type { RecordStorage } from "services/storage/RecordStorage";
import type { TrustedHostRegistry } from "services/transport/sshTunnel";
import {
  TRUSTED_HOSTS_RECORD,
  type TrustedHost,
  isSameAddress,
} from "services/transport/trustedHosts";
import { type RecordStore, createRecordStore } from "stores/createRecordStore";

export interface HostKeysStore extends RecordStore<TrustedHost[]>, TrustedHostRegistry {
  removeHost: (address: SocketAddress) => Promise<void>;
}

const omitAddress = (hosts: TrustedHost[], address: SocketAddress): TrustedHost[] =>
  hosts.filter((host) => !isSameAddress(host, address));

/** Holds the trusted SSH host keys, most recently accepted first. */
export const createHostKeysStore = (records: RecordStorage): HostKeysStore => {
  const store = createRecordStore(records, TRUSTED_HOSTS_RECORD);
  const { update } = store.getState();
  return {
    ...store,
    findTrustedHost: async (address) =>
      (await records.load(TRUSTED_HOSTS_RECORD)).find((host) => isSameAddress(host, address)),
    trustHost: (trustedHost) =>
      update((hosts) => [trustedHost, ...omitAddress(hosts, trustedHost)]),
    removeHost: (address) => update((hosts) => omitAddress(hosts, address)),
  };
};
