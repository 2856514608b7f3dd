import net from "node:net";
import { type AuthContext, type AuthenticationType, Server } from "ssh2";

import type { SshServer } from "dev/servers/opensshServer";
import { LOOPBACK_HOST, listenOnLoopback } from "dev/servers/processes";
import { type SshKeyPair, generateSshKey } from "dev/servers/sshKeys";

export const SSH_USER = "deploy";
export const SSH_PASSWORD = " pässword with spaces ";
export const ONE_TIME_CODE = "492817";

export type LoginScript = (context: AuthContext) => void;

/** Accepts `SSH_PASSWORD` through the password method. */
export const requirePassword: LoginScript = (context) =>
  context.method === "password" && context.password === SSH_PASSWORD
    ? context.accept()
    : context.reject(["password"]);

/** Returns a script that asks each prompt in turn through keyboard-interactive. */
export const requireAnswers =
  (...rounds: [prompt: string, expectedAnswer: string][]): LoginScript =>
  (context) => {
    if (context.method !== "keyboard-interactive") {
      context.reject(["keyboard-interactive"]);
      return;
    }
    const [round, ...laterRounds] = rounds;
    if (!round) {
      context.accept();
      return;
    }
    const [prompt, expectedAnswer] = round;
    context.prompt([{ prompt, echo: false }], ([answer]) =>
      answer === expectedAnswer
        ? requireAnswers(...laterRounds)(context)
        : context.reject(["keyboard-interactive"]),
    );
  };

/** Returns a script that treats any key as the first factor, and then runs `secondFactor`. */
export const requireKeyThen =
  (method: "keyboard-interactive" | "password", secondFactor: LoginScript): LoginScript =>
  (context) =>
    context.method === "publickey" ? context.reject([method], true) : secondFactor(context);

/** Returns a script for one login, in which the success of `firstFactor` is only partial. */
export const requireInOrder = (
  firstFactor: LoginScript,
  secondMethod: AuthenticationType,
  secondFactor: LoginScript,
): LoginScript => {
  let hasPassedFirstFactor = false;
  return (context) => {
    if (hasPassedFirstFactor) {
      secondFactor(context);
      return;
    }
    context.accept = () => {
      hasPassedFirstFactor = true;
      context.reject([secondMethod], true);
    };
    firstFactor(context);
  };
};

export interface ScriptedSshServer extends SshServer {
  /** The method of each login request so far. */
  requestedMethods: string[];
}

export interface ScriptedSshServerOptions {
  hostKey?: SshKeyPair;
  /** When false, a forwarding request gets no reply, as when a firewall drops packets. */
  answersForwarding?: boolean;
}

/** Starts the `ssh2` package's server, whose logins need no system account. */
export const startScriptedSshServer = async (
  runLoginScript: LoginScript,
  { hostKey = generateSshKey(), answersForwarding = true }: ScriptedSshServerOptions = {},
): Promise<ScriptedSshServer> => {
  const requestedMethods: string[] = [];
  const sockets = new Set<net.Socket>();
  let output = "";

  const sshServer = new Server({ hostKeys: [hostKey.privateKey] }, (client) => {
    client.on("error", (error) => (output += `${error.message}\n`));
    client.on("authentication", (context) => {
      requestedMethods.push(context.method);
      runLoginScript(context);
    });
    client.on("tcpip", (accept, reject, { destPort }) => {
      output += `forwarding requested to port ${destPort}\n`;
      if (!answersForwarding) {
        return;
      }
      const target = net.connect(destPort, LOOPBACK_HOST, () => {
        const channel = accept();
        channel.pipe(target).pipe(channel);
      });
      target.on("error", reject);
      sockets.add(target);
    });
  });
  const listener = net.createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    sshServer.injectSocket(socket);
  });

  return {
    host: LOOPBACK_HOST,
    port: await listenOnLoopback(listener),
    user: SSH_USER,
    fingerprint: hostKey.fingerprint,
    requestedMethods,
    getOutput: () => output,
    stop: async () => {
      sockets.forEach((socket) => socket.destroy());
      await new Promise((resolve) => listener.close(resolve));
    },
  };
};
