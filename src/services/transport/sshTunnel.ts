import type { DeviceAdapters, SocketAddress } from "adapters/DeviceAdapters";
import { hasErrorCode } from "helpers/AppError";
import { TransportError } from "helpers/TransportError";
import type { TransportRequest } from "services/transport/openTransport";
import type { TrustedHost } from "services/transport/trustedHosts";
import { SshError } from "ssh/SshError";
import type { SshCredential } from "ssh/auth/authenticate";
import type { Challenge } from "ssh/auth/keyboardInteractive";
import { connectSsh } from "ssh/connectSsh";
import type { SshConnection } from "ssh/connection/SshConnection";
import { parseSshPrivateKey } from "ssh/keys/importSshPrivateKey";
import { type KeyDescription, type PublicKey, describeKey } from "ssh/keys/publicKey";

export const DEFAULT_SSH_PORT = 22;

export interface HostKeyQuestion extends SocketAddress {
  presentedKey: KeyDescription;
  /** Set when another key is trusted for this address, so the key has changed. */
  trustedHost: TrustedHost | undefined;
}

export interface ChallengeQuestion extends SocketAddress, Challenge {
  user: string;
}

/** Asks the user. A question is withdrawn, and counts as declined, when `signal` aborts. */
export interface SshPrompter {
  confirmHostKey: (question: HostKeyQuestion, signal: AbortSignal) => Promise<boolean>;
  answerChallenge: (
    question: ChallengeQuestion,
    signal: AbortSignal,
  ) => Promise<string[] | undefined>;
}

export interface TrustedHostRegistry {
  /** Rejects when the stored keys cannot be read, so that a changed key never looks new. */
  findTrustedHost: (address: SocketAddress) => Promise<TrustedHost | undefined>;
  trustHost: (trustedHost: TrustedHost) => Promise<void>;
}

export interface SshContext {
  adapters: DeviceAdapters;
  trustedHosts: TrustedHostRegistry;
  prompter: SshPrompter;
}

/** One attempt to open the tunnel of a `TransportRequest`. */
class TunnelAttempt {
  private hasAskedAboutKey = false;

  constructor(
    private readonly context: SshContext,
    private readonly request: TransportRequest,
    private readonly address: SocketAddress,
    private readonly login: { user: string; credential: SshCredential },
  ) {}

  /** A server drops a slow login, so a key that took the user long to check gets a new socket. */
  async open(): Promise<SshConnection> {
    try {
      return await this.connect();
    } catch (error) {
      if (this.hasAskedAboutKey && hasErrorCode(error, "connectionLost", "disconnected")) {
        return this.connect();
      }
      throw error;
    }
  }

  private async connect(): Promise<SshConnection> {
    const { adapters, trustedHosts } = this.context;
    const { signal } = this.request.timeout;
    const trustedHost = await trustedHosts.findTrustedHost(this.address);
    return connectSsh(await adapters.sockets.connect(this.address, undefined, signal), {
      ...this.login,
      crypto: adapters.crypto,
      signal,
      preferredHostKeyFormat: trustedHost?.keyFormat,
      verifyHostKey: (hostKey) => this.verifyHostKey(hostKey, trustedHost),
      answerChallenge: (challenge) => this.answerChallenge(challenge),
      onFailure: this.request.onClose,
    });
  }

  private async verifyHostKey(
    hostKey: PublicKey,
    trustedHost: TrustedHost | undefined,
  ): Promise<void> {
    const { adapters, prompter, trustedHosts } = this.context;
    const { timeout } = this.request;
    const presentedKey = await describeKey(adapters.crypto, hostKey);
    if (presentedKey.fingerprint === trustedHost?.fingerprint) {
      return;
    }

    const question = { ...this.address, presentedKey, trustedHost };
    if (!(await timeout.pauseDuring(() => prompter.confirmHostKey(question, timeout.signal)))) {
      const code = trustedHost ? "hostKeyChanged" : "hostKeyRejected";
      throw new SshError(code, `user declined the host key ${presentedKey.fingerprint}`);
    }
    this.hasAskedAboutKey = true;

    // Another session can trust a key meanwhile, and replacing that one needs its own warning.
    const currentHost = await trustedHosts.findTrustedHost(this.address);
    if (currentHost?.fingerprint !== trustedHost?.fingerprint) {
      return this.verifyHostKey(hostKey, currentHost);
    }
    const trustedAt = new Date().toISOString();
    await trustedHosts.trustHost({
      ...this.address,
      ...presentedKey,
      keyFormat: hostKey.format,
      trustedAt,
    });
  }

  private async answerChallenge(challenge: Challenge): Promise<string[]> {
    const { timeout } = this.request;
    const question = { ...this.address, ...challenge, user: this.login.user };
    const answers = await timeout.pauseDuring(() =>
      this.context.prompter.answerChallenge(question, timeout.signal),
    );
    if (!answers) {
      throw new SshError("loginCancelled", "user declined the keyboard-interactive challenge");
    }
    return answers;
  }
}

/** Connects and logs in to the SSH server of `request.settings`. */
export const openSshTunnel = async (
  context: SshContext,
  request: TransportRequest,
): Promise<SshConnection> => {
  const { settings, secrets, timeout } = request;
  const { sshHost: host, sshPort: port = DEFAULT_SSH_PORT, sshUser: user } = settings;
  if (!host || !user || !secrets.ssh) {
    throw new SshError("incompleteLogin", "sshHost, sshUser or the SSH secret is missing");
  }
  const credential =
    settings.sshAuth === "key"
      ? { privateKey: await parseSshPrivateKey(context.adapters.crypto, secrets.ssh) }
      : { password: secrets.ssh };

  try {
    return await new TunnelAttempt(context, request, { host, port }, { user, credential }).open();
  } catch (error) {
    if (timeout.signal.aborted) {
      // A timeout here names the SSH server, not the Redis server behind it.
      const code = timeout.hasExpired ? "connectTimeout" : "aborted";
      throw new TransportError(code, "SSH login did not finish", { host, port });
    }
    throw error;
  }
};
