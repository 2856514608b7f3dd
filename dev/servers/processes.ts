import { spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import dgram from "node:dgram";
import { once } from "node:events";
import net from "node:net";

export const LOOPBACK_HOST = "127.0.0.1";

/** Starts `server` on `port` of the loopback interface (0 picks a free one); returns the port. */
export const listenOnLoopback = async (server: net.Server, port = 0): Promise<number> => {
  await once(server.listen(port, LOOPBACK_HOST), "listening");
  return (server.address() as net.AddressInfo).port;
};

/**
 * Below the ephemeral range, which the kernel assigns to other sockets at any time. So is each port
 * plus 10,000, on which a cluster node also listens.
 */
const SERVER_PORT_RANGE = [12_000, 22_000] as const;

/** Binds UDP `port` until this process exits, as a lock that parallel test processes respect. */
const reservePort = async (port: number): Promise<void> => {
  await once(dgram.createSocket("udp4").unref().bind(port, LOOPBACK_HOST), "listening");
  const server = net.createServer();
  await listenOnLoopback(server, port);
  await once(server.close(), "close");
};

/** Returns a TCP port on which nothing listens, and which no other call returns. */
export const findFreePort = async (): Promise<number> => {
  const port = randomInt(...SERVER_PORT_RANGE);
  try {
    await reservePort(port);
    return port;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") {
      throw error;
    }
    return findFreePort();
  }
};

export interface ServerProcess {
  /** Returns everything that the process has written to stdout and stderr. */
  getOutput: () => string;
  stop: () => Promise<void>;
}

/** Spawns `program`, and resolves when its output matches `readyPattern`. */
export const startServerProcess = (
  program: string,
  programArguments: readonly string[],
  readyPattern: RegExp,
): Promise<ServerProcess> =>
  new Promise((resolve, reject) => {
    const child = spawn(program, programArguments, { stdio: ["ignore", "pipe", "pipe"] });
    const exited = new Promise((resolveExit) => child.once("exit", resolveExit));
    let output = "";

    const stop = async (): Promise<void> => {
      child.kill("SIGKILL");
      await exited;
    };
    const appendOutput = (data: Buffer): void => {
      output += data.toString();
      if (readyPattern.test(output)) {
        resolve({ getOutput: () => output, stop });
      }
    };

    child.stdout.on("data", appendOutput);
    child.stderr.on("data", appendOutput);
    child.once("error", (error) =>
      reject(new Error(`Cannot start ${program}. Is it installed? ${error.message}`)),
    );
    child.once("close", (exitCode) =>
      reject(new Error(`${program} exited with code ${String(exitCode)}:\n${output}`)),
    );
  });
