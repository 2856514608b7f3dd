import { fetchServerDetails } from "redis/serverInfo";
import type { ConnectionSecrets } from "services/connections/ConnectionRepository";
import type { ConnectionSettings } from "services/connections/connection";
import { connectClient, getConnectError } from "services/sessions/connectClient";
import { ConnectTimeout } from "services/transport/ConnectTimeout";
import type {
  ConnectStep,
  StepRunner,
  Transport,
  TransportOpener,
  TransportRequest,
} from "services/transport/openTransport";

/** Steps run in order. The first one without a duration is running or has failed. */
export interface TestStep {
  name: ConnectStep;
  durationMs?: number;
}

export interface TestReport {
  state: "running" | "passed" | "failed";
  steps: readonly TestStep[];
  error?: Error;
  /** The server's `databases` value, when the test passed and the server allows CONFIG GET. */
  databaseCount?: number | undefined;
}

export interface TestRequest {
  settings: ConnectionSettings;
  secrets: ConnectionSecrets;
  openTransport: TransportOpener;
  signal: AbortSignal;
  onProgress: (report: TestReport) => void;
}

/** A direct TLS connection opens its socket and completes its handshake in one step. */
const getStepNames = ({ sshEnabled, tlsEnabled }: ConnectionSettings): ConnectStep[] => {
  if (sshEnabled) {
    return tlsEnabled ? ["ssh", "tcp", "tls", "ping"] : ["ssh", "tcp", "ping"];
  }
  return [tlsEnabled ? "tls" : "tcp", "ping"];
};

/** Logs in, and returns the server's DB count if it arrives before the timeout. */
const probeServer = async (
  request: TransportRequest,
  transport: Transport,
): Promise<number | undefined> => {
  const databaseIndex = request.settings.dbIndex;
  const { client } = await connectClient({ ...request, transport, databaseIndex });
  request.timeout.signal.addEventListener("abort", () => client.close());
  const details = await fetchServerDetails(client).catch(() => undefined);
  client.close();
  return details?.databaseCount;
};

/** Connects as a session would, and closes everything again. A failure is in the report. */
export const testConnection = async (request: TestRequest): Promise<TestReport> => {
  const { settings, secrets, signal, onProgress } = request;
  const timeout = new ConnectTimeout();
  const cancelTest = (): void => timeout.cancel();
  let steps: readonly TestStep[] = getStepNames(settings).map((name) => ({ name }));

  const runStep: StepRunner = async (name, action) => {
    const startMs = timeout.elapsedMs;
    const result = await action();
    const durationMs = timeout.elapsedMs - startMs;
    steps = steps.map((step) => (step.name === name ? { name, durationMs } : step));
    onProgress({ state: "running", steps });
    return result;
  };

  // A transport that fails also fails the running step, which reports it.
  const transportRequest = { settings, secrets, timeout, runStep, onClose: () => undefined };
  let transport: Transport | undefined;
  signal.addEventListener("abort", cancelTest);
  onProgress({ state: "running", steps });
  try {
    transport = await request.openTransport(transportRequest);
    const databaseCount = await probeServer(transportRequest, transport);
    return { state: "passed", steps, databaseCount };
  } catch (error) {
    return { state: "failed", steps, error: getConnectError(error, timeout, settings) };
  } finally {
    signal.removeEventListener("abort", cancelTest);
    timeout.stop();
    transport?.close();
  }
};
