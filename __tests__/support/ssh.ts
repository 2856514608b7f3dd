import { randomBytes, webcrypto } from "node:crypto";

import { setUpCleanup } from "__tests__/support/cleanup";
import type { SocketAddress } from "adapters/DeviceAdapters";
import { nodeSockets } from "dev/adapters/nodeSockets";
import { KEY_PASSPHRASE, type SshKeyPair } from "dev/servers/sshKeys";
import type { ByteStream } from "helpers/byteStream";
import { asBytes } from "helpers/bytes";
import { RedisClient } from "redis/RedisClient";
import { type SshOptions, connectSsh } from "ssh/connectSsh";
import type { SshConnection } from "ssh/connection/SshConnection";
import { parseSshPrivateKey } from "ssh/keys/importSshPrivateKey";

export const createRandomValue = (length: number) =>
  asBytes(randomBytes(length).toString("latin1"));

export interface TestSshOptions extends Partial<SshOptions> {
  /** Intercepts the socket before the client uses it. */
  wrapStream?: (stream: ByteStream) => ByteStream;
}

/** Returns helpers that connect the SSH client alone. Connections close after each test. */
export const setUpSshClient = () => {
  const stopAfterTest = setUpCleanup();
  const { signal } = new AbortController();

  /** Logs in with `key`, and trusts any host key unless `options` says otherwise. */
  const logIn = async (
    { host, port, user }: SocketAddress & { user: string },
    key: SshKeyPair,
    { wrapStream = (stream) => stream, ...options }: TestSshOptions = {},
  ): Promise<SshConnection> => {
    const privateKey = await parseSshPrivateKey(webcrypto, key.privateKey, {
      passphrase: KEY_PASSPHRASE,
    });
    const stream = wrapStream(await nodeSockets.connect({ host, port }, undefined, signal));
    const connection = await connectSsh(stream, {
      crypto: webcrypto,
      user,
      signal,
      credential: { privateKey },
      verifyHostKey: async () => undefined,
      answerChallenge: () => Promise.reject(new Error("unexpected challenge")),
      onFailure: () => undefined,
      ...options,
    });
    stopAfterTest({ stop: () => connection.close() });
    return connection;
  };

  const openRedisClient = async (connection: SshConnection, target: SocketAddress) =>
    new RedisClient(await connection.openChannel(target, signal));

  return { logIn, openRedisClient, stopAfterTest };
};
