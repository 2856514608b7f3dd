import type { DeviceAdapters, SocketAdapter } from "adapters/DeviceAdapters";
import { createFakeRedis } from "dev/fakeRedis";
import { SAMPLE_COMMANDS } from "dev/sampleData";
import { ConnectionRepository } from "services/connections/ConnectionRepository";
import { DEFAULT_CONNECTION_SETTINGS } from "services/connections/connection";
import { RecordStorage } from "services/storage/RecordStorage";

/** The `.test` domain is reserved, so no real server has this name. */
const SAMPLE_HOST = "sample.keyloft.test";

/** Returns `sockets` with `SAMPLE_HOST` served by an in-memory server that holds sample data. */
export const addSampleServer = (sockets: SocketAdapter): SocketAdapter => {
  const fakeRedis = createFakeRedis();
  SAMPLE_COMMANDS.forEach((command) => fakeRedis.execute(command));
  return {
    ...sockets,
    connect: (address, tls, signal) =>
      address.host === SAMPLE_HOST
        ? Promise.resolve(fakeRedis.connect())
        : sockets.connect(address, tls, signal),
  };
};

export const saveSampleConnection = async (adapters: DeviceAdapters): Promise<void> => {
  const repository = new ConnectionRepository(adapters, new RecordStorage(adapters.storage));
  await repository.save(
    { ...DEFAULT_CONNECTION_SETTINGS, name: "Sample shop", host: SAMPLE_HOST },
    {},
  );
};
