import type { DeviceAdapters, TlsOptions } from "adapters/DeviceAdapters";
import { TransportError } from "helpers/TransportError";
import type { ByteStream } from "helpers/byteStream";
import type { ConnectionSecrets } from "services/connections/ConnectionRepository";
import type { ConnectionSettings } from "services/connections/connection";
import type { ConnectTimeout } from "services/transport/ConnectTimeout";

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

export const createTransportOpener =
  ({ sockets, network }: DeviceAdapters): TransportOpener =>
  async (request) => {
    const { host, port } = request.settings;
    if (!LOOPBACK_HOST.test(host) && (await network.isOffline())) {
      throw new TransportError("noNetwork", "device has no network");
    }
    const tls = getTlsOptions(request);
    return {
      openStream: (signal) =>
        request.runStep(tls ? "tls" : "tcp", () => sockets.connect({ host, port }, tls, signal)),
      close: () => undefined,
    };
  };
