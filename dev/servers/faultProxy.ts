import net from "node:net";

import type { SocketAddress } from "adapters/DeviceAdapters";
import { LOOPBACK_HOST, listenOnLoopback } from "dev/servers/processes";

export type Direction = "request" | "reply";

export interface Fault {
  /** "cut" closes both sockets. "stall" drops all later data and leaves the sockets open. */
  kind: "cut" | "stall";
  direction: Direction;
  /** Bytes in `direction` that still pass before the fault. */
  afterByteCount: number;
}

export interface FaultProxy extends SocketAddress {
  /** Returns how often a client has sent data first, or after it last received some. */
  getRoundTripCount: () => number;
  resetRoundTripCount: () => void;
  getOpenSocketCount: () => number;
  setRoundTripTime: (roundTripTimeMs: number) => void;
  /** Arms `fault` for the one connection that reaches it first. */
  injectFault: (fault: Fault) => void;
  /** Returns false once the injected fault has happened. */
  isFaultArmed: () => boolean;
  /** Closes every open connection at once. */
  cutConnections: () => void;
  stop: () => Promise<void>;
}

/** Starts a loopback TCP proxy to `target` that adds latency, counts round trips and fails. */
export const startFaultProxy = async (target: SocketAddress): Promise<FaultProxy> => {
  const clientSockets = new Set<net.Socket>();
  let roundTripCount = 0;
  let oneWayDelayMs = 0;
  let armedFault: Fault | undefined;

  const runAfterDelay = (action: () => void): void => {
    if (oneWayDelayMs === 0) {
      action();
    } else {
      setTimeout(action, oneWayDelayMs);
    }
  };

  const server = net.createServer({ noDelay: true }, (clientSocket) => {
    const serverSocket = net.connect({ host: target.host, port: target.port, noDelay: true });
    let lastDirection: Direction = "reply";
    let hasFailed = false;
    clientSockets.add(clientSocket);
    clientSocket.on("close", () => clientSockets.delete(clientSocket));

    const forwardData = (direction: Direction, destination: net.Socket, data: Buffer): void => {
      const fault = armedFault?.direction === direction ? armedFault : undefined;
      if (hasFailed) {
        return;
      }
      if (fault && data.length >= fault.afterByteCount) {
        armedFault = undefined;
        hasFailed = true;
        destination.write(data.subarray(0, fault.afterByteCount));
        if (fault.kind === "cut") {
          clientSocket.end();
          serverSocket.end();
        }
        return;
      }
      if (fault) {
        fault.afterByteCount -= data.length;
      }
      if (direction === "request" && lastDirection === "reply") {
        roundTripCount += 1;
        lastDirection = "request";
      }
      runAfterDelay(() => {
        lastDirection = direction === "reply" ? "reply" : lastDirection;
        destination.write(data);
      });
    };

    const pipeSocket = (
      direction: Direction,
      source: net.Socket,
      destination: net.Socket,
    ): void => {
      source.on("data", (data) => forwardData(direction, destination, data));
      source.on("error", () => source.destroy());
      source.on("close", () => runAfterDelay(() => destination.destroySoon()));
    };
    pipeSocket("request", clientSocket, serverSocket);
    pipeSocket("reply", serverSocket, clientSocket);
  });

  const cutConnections = (): void => clientSockets.forEach((socket) => socket.destroy());

  return {
    host: LOOPBACK_HOST,
    port: await listenOnLoopback(server),
    getRoundTripCount: () => roundTripCount,
    resetRoundTripCount: () => {
      roundTripCount = 0;
    },
    getOpenSocketCount: () => clientSockets.size,
    setRoundTripTime: (roundTripTimeMs) => {
      oneWayDelayMs = roundTripTimeMs / 2;
    },
    injectFault: (fault) => {
      armedFault = { ...fault };
    },
    isFaultArmed: () => armedFault !== undefined,
    cutConnections,
    stop: async () => {
      cutConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
};
