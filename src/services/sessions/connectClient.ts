import { CONNECT_TIMEOUT_MS } from "config/limits";
import { hasErrorCode, toError } from "helpers/AppError";
import { TransportError } from "helpers/TransportError";
import { RedisClient, type RedisClientOptions } from "redis/RedisClient";
import { ClientError } from "redis/errors";
import type { HandshakeResult } from "redis/handshake";
import type { ConnectionSettings } from "services/connections/connection";
import type { ConnectTimeout } from "services/transport/ConnectTimeout";
import type { Transport, TransportRequest } from "services/transport/openTransport";

export interface ClientRequest extends Pick<
  TransportRequest,
  "settings" | "secrets" | "timeout" | "runStep"
> {
  transport: Transport;
  databaseIndex: number;
  /** `onClose` is called only for a failure after the handshake. */
  options?: RedisClientOptions;
}

export interface ConnectedClient extends HandshakeResult {
  client: RedisClient;
}

/** Returns the error to show for an attempt under `timeout` that threw `thrown`. */
export const getConnectError = (
  thrown: unknown,
  timeout: ConnectTimeout,
  { host, port }: ConnectionSettings,
): Error => {
  if (timeout.hasExpired && hasErrorCode(thrown, "aborted")) {
    const message = `not connected within CONNECT_TIMEOUT_MS ${CONNECT_TIMEOUT_MS}`;
    return new TransportError("connectTimeout", message, { host, port });
  }
  return toError(thrown);
};

/** Opens a stream on `request.transport` and completes the Redis handshake on it. */
export const connectClient = async (request: ClientRequest): Promise<ConnectedClient> => {
  const { settings, secrets, timeout, options } = request;
  const stream = await request.transport.openStream(timeout.signal);

  let isConnected = false;
  const client = new RedisClient(stream, {
    ...options,
    onClose: (error) => isConnected && options?.onClose?.(error),
  });
  const closeClient = (): void => client.close();
  timeout.signal.addEventListener("abort", closeClient);
  if (timeout.signal.aborted) {
    closeClient();
  }

  try {
    const credentials = { username: settings.username, password: secrets.password };
    const handshakeResult = await request.runStep("ping", () =>
      client.connect(credentials, request.databaseIndex),
    );
    // The connection can end between the last reply and this line, while `onClose` is withheld.
    client.throwIfClosed();
    isConnected = true;
    return { client, ...handshakeResult };
  } catch (error) {
    closeClient();
    // A TLS port answers plaintext by closing the connection.
    const isSilentClose = !client.hasReceivedData && hasErrorCode(error, "connectionClosed");
    if (!settings.tlsEnabled && isSilentClose) {
      throw new ClientError("tlsRequired", "server closed a plaintext connection without a reply");
    }
    throw error;
  } finally {
    timeout.signal.removeEventListener("abort", closeClient);
  }
};
