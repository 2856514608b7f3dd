import { type TransportOpener, createTransportOpener } from "services/transport/openTransport";
import type { AppContext } from "stores/appContext";
import { type HostKeysStore, createHostKeysStore } from "stores/hostKeysStore";
import { type SshPromptStore, createSshPromptStore } from "stores/sshPromptStore";

export interface TransportStores {
  hostKeys: HostKeysStore;
  sshPrompts: SshPromptStore;
  openTransport: TransportOpener;
}

export const createTransportStores = ({ adapters, records }: AppContext): TransportStores => {
  const hostKeys = createHostKeysStore(records);
  const sshPrompts = createSshPromptStore();
  return {
    hostKeys,
    sshPrompts,
    openTransport: createTransportOpener({
      adapters,
      trustedHosts: hostKeys,
      prompter: sshPrompts.getState(),
    }),
  };
};
