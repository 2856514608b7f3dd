import type { DeviceAdapters, TlsOptions } from "adapters/DeviceAdapters";
import { hasErrorCode } from "helpers/AppError";
import { TransportError } from "helpers/TransportError";
import type { ByteStream } from "helpers/byteStream";
import type { ConnectionSecrets } from "services/connections/ConnectionRepository";
import type { ConnectionSettings } from "services/connections/connection";
import type { ConnectTimeout } from "services/transport/ConnectTimeout";
import { type SshContext, openSshTunnel } from "services/transport/sshTunnel";
import { SshError } from "ssh/SshError";

/** Behind SSH, "tcp" is the connection from the SSH server to Redis. */
export type ConnectStep = "ssh" | "tcp" | "tls" | "ping";

/** Wraps one step of a connection attempt, so that the caller can time it. */
export type StepRunner = <Result>(
  step: ConnectStep,
  action: () => Promise<Result>,
) => Promise<Result>;

export interface TransportRequest {
  settings: ConnectionSettings;
  secrets: ConnectionSecrets;
  timeout: ConnectTimeout;
  runStep: StepRunner;
  /** Called once when a failure ends the transport, not on `close()`. */
  onClose: (error: Error) => void;
}

/** The route to one server, shared by all Redis connections of a session. */
export interface Transport {
  openStream: (signal: AbortSignal) => Promise<ByteStream>;
  close: () => void;
}

export type TransportOpener = (request: TransportRequest) => Promise<Transport>;

const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|::1)$/i;

const getTlsOptions = ({ settings, secrets }: TransportRequest): TlsOptions | undefined => {
  if (!settings.tlsEnabled) {
    return undefined;
  }
  const certificate = settings.tlsClientCertificate;
  return {
    serverName: settings.tlsServerName ?? settings.host,
    verifyCertificate: settings.tlsVerify,
    caBundle: settings.tlsCaBundle,
    clientIdentity:
      certificate && secrets.tls ? { certificate, privateKey: secrets.tls } : undefined,
  };
};

const openDirectTransport = ({ sockets }: DeviceAdapters, request: TransportRequest): Transport => {
  const { host, port } = request.settings;
  const tls = getTlsOptions(request);
  return {
    openStream: (signal) =>
      request.runStep(tls ? "tls" : "tcp", () => sockets.connect({ host, port }, tls, signal)),
    close: () => undefined,
  };
};

const openTunnelTransport = async (
  context: SshContext,
  request: TransportRequest,
): Promise<Transport> => {
  const { settings, runStep } = request;
  const tls = getTlsOptions(request);
  const tunnel = await runStep("ssh", () => openSshTunnel(context, request));
  const target = { host: settings.host, port: settings.port };

  const openChannel = async (signal: AbortSignal): Promise<ByteStream> => {
    try {
      return await tunnel.openChannel(target, signal);
    } catch (error) {
      // The SSH server stays silent while a firewall drops its packets to the target.
      if (request.timeout.hasExpired && hasErrorCode(error, "aborted")) {
        throw new SshError("targetUnreachable", "no reply to the channel open", target);
      }
      throw error;
    }
  };

  return {
    openStream: async (signal) => {
      const channel = await runStep("tcp", () => openChannel(signal));
      return tls
        ? runStep("tls", () => context.adapters.sockets.startTls(channel, tls, signal))
        : channel;
    },
    close: () => tunnel.close(),
  };
};

export const createTransportOpener =
  (context: SshContext): TransportOpener =>
  async (request) => {
    const { sshEnabled, sshHost = "", host } = request.settings;
    const firstHost = sshEnabled ? sshHost : host;
    if (!LOOPBACK_HOST.test(firstHost) && (await context.adapters.network.isOffline())) {
      throw new TransportError("noNetwork", "device has no network");
    }
    return sshEnabled
      ? openTunnelTransport(context, request)
      : openDirectTransport(context.adapters, request);
  };
