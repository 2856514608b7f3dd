/** The three layers of an SSH connection, in order (RFC 4251 section 1). */
import { toError } from "helpers/AppError";
import { TransportError } from "helpers/TransportError";
import type { ByteStream } from "helpers/byteStream";
import { type LoginOptions, authenticate } from "ssh/auth/authenticate";
import { SshConnection } from "ssh/connection/SshConnection";
import { SshTransport, type SshTransportOptions } from "ssh/transport/SshTransport";

export interface SshOptions extends SshTransportOptions, LoginOptions {
  /** Ends the attempt with "aborted". It has no effect once the connection is established. */
  signal: AbortSignal;
  /** Called once when a failure ends the established connection. */
  onFailure: (error: Error) => void;
}

/** Takes ownership of `stream`, verifies the server, and only then logs in. */
export const connectSsh = async (
  stream: ByteStream,
  options: SshOptions,
): Promise<SshConnection> => {
  const { signal, onFailure } = options;
  const transport = new SshTransport(stream, options);
  const abortAttempt = (): void =>
    transport.close(new TransportError("aborted", "signal aborted the SSH handshake"));
  signal.addEventListener("abort", abortAttempt);
  if (signal.aborted) {
    abortAttempt();
  }

  try {
    await transport.connect();
    await authenticate(transport, options);
    return new SshConnection(transport, onFailure);
  } catch (error) {
    transport.close(toError(error));
    throw error;
  } finally {
    signal.removeEventListener("abort", abortAttempt);
  }
};
