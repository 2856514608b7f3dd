import { z } from "zod";

import type { SocketAddress } from "adapters/DeviceAdapters";
import type { RecordDefinition } from "services/storage/RecordStorage";

const trustedHostSchema = z.object({
  host: z.string(),
  port: z.int(),
  /** The key's name in the SSH protocol, such as "ssh-ed25519". */
  keyFormat: z.string(),
  keyType: z.string(),
  fingerprint: z.string(),
  trustedAt: z.iso.datetime(),
});

/** The one SSH host key that the user has accepted for a host and port. */
export type TrustedHost = z.infer<typeof trustedHostSchema>;

export const TRUSTED_HOSTS_RECORD: RecordDefinition<TrustedHost[]> = {
  name: "trustedHosts",
  version: 1,
  schema: z.array(trustedHostSchema),
  defaultValue: [],
};

export const isSameAddress = (left: SocketAddress, right: SocketAddress): boolean =>
  left.port === right.port && left.host.toLowerCase() === right.host.toLowerCase();
