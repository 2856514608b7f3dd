/** The transport layer: key exchange, rekeying and additional messages (RFC 4253 sections 7 to 11). */
import { MEGABYTE } from "config/limits";
import type { ByteStream } from "helpers/byteStream";
import { type ByteString, EMPTY_BYTES, asBytes } from "helpers/bytes";
import type { WebCrypto } from "helpers/webCrypto";
import { SshError, createProtocolError } from "ssh/SshError";
import type { PublicKey } from "ssh/keys/publicKey";
import type { SignatureAlgorithm } from "ssh/keys/signatures";
import {
  type Message,
  MessageType,
  createUnexpectedMessageError,
  encodeMessage,
} from "ssh/messages";
import { PacketStream } from "ssh/transport/PacketStream";
import { StreamReader } from "ssh/transport/StreamReader";
import { runEcdh } from "ssh/transport/ecdh";
import { CLIENT_IDENTIFICATION, readServerIdentification } from "ssh/transport/identification";
import {
  encodeKexInit,
  negotiateAlgorithms,
  orderHostKeyAlgorithms,
} from "ssh/transport/negotiation";
import { createPacketCipher } from "ssh/transport/sessionKeys";

export interface RekeyLimits {
  byteCount: number;
  durationMs: number;
}

/** The recommendation of section 9. */
const DEFAULT_REKEY_LIMITS: RekeyLimits = { byteCount: 1024 * MEGABYTE, durationMs: 60 * 60_000 };
/** Bounds the replies that accumulate while a server sends requests and ignores KEXINIT. */
export const MAX_HELD_PAYLOAD_COUNT = 10_000;
const IGNORED_TYPES: readonly number[] = [
  MessageType.IGNORE,
  MessageType.DEBUG,
  MessageType.UNIMPLEMENTED,
];

export interface SshTransportOptions {
  crypto: WebCrypto;
  /** The format of the key that is already trusted for this server. */
  preferredHostKeyFormat?: string | undefined;
  /** Rejects unless `hostKey` is trusted. Nothing is encrypted or sent until it resolves. */
  verifyHostKey: (hostKey: PublicKey) => Promise<void>;
  rekeyLimits?: Partial<RekeyLimits>;
}

interface PendingExchange {
  clientKexInit: ByteString;
  heldPayloads: ByteString[];
}

export class SshTransport {
  /** The first exchange hash. Empty until `connect` resolves. */
  sessionId = EMPTY_BYTES;
  private readonly reader: StreamReader;
  private readonly packets: PacketStream;
  private readonly hostKeyAlgorithms: SignatureAlgorithm[];
  private serverIdentification = EMPTY_BYTES;
  private trustedHostKey: PublicKey | undefined;
  private isStrict = false;
  /** Set from the client's KEXINIT to the end of the exchange, during which other payloads must wait. */
  private pendingExchange: PendingExchange | undefined;
  private keyUsage = { byteCount: 0, startTime: Date.now() };

  constructor(
    private readonly stream: ByteStream,
    private readonly options: SshTransportOptions,
  ) {
    this.reader = new StreamReader(stream);
    this.packets = new PacketStream(options.crypto, stream, this.reader);
    this.hostKeyAlgorithms = orderHostKeyAlgorithms(options.preferredHostKeyFormat);
  }

  /** Runs the first key exchange. KEXINIT is sent without waiting for the server's identification. */
  async connect(): Promise<void> {
    this.stream.write(asBytes(`${CLIENT_IDENTIFICATION}\r\n`));
    this.startExchange();
    this.serverIdentification = await readServerIdentification(this.reader);
    await this.completeExchange(await this.readExchangeMessage(MessageType.KEXINIT));
  }

  send(payload: ByteString): void {
    const heldPayloads = this.pendingExchange?.heldPayloads;
    if (!heldPayloads) {
      this.keyUsage.byteCount += payload.length;
      this.packets.write(payload);
    } else if (heldPayloads.length < MAX_HELD_PAYLOAD_COUNT) {
      heldPayloads.push(payload);
    } else {
      const message = `heldPayloads exceeds MAX_HELD_PAYLOAD_COUNT ${MAX_HELD_PAYLOAD_COUNT}`;
      this.close(createProtocolError(message));
    }
  }

  /** Returns the next message for the layers above, after any key exchange that precedes it. */
  async receive(): Promise<Message> {
    for (;;) {
      const message = await this.readMessage();
      if (message.type === MessageType.KEXINIT) {
        await this.completeExchange(message);
      } else if (!IGNORED_TYPES.includes(message.type)) {
        return message;
      }
    }
  }

  /** Starts a key exchange when the current keys have reached a limit. `receive` completes it. */
  rekeyIfDue(): void {
    const limits = { ...DEFAULT_REKEY_LIMITS, ...this.options.rekeyLimits };
    const { byteCount, startTime } = this.keyUsage;
    if (byteCount >= limits.byteCount || Date.now() - startTime >= limits.durationMs) {
      this.startExchange();
    }
  }

  /** Frees the stream, and rejects the pending `connect` or `receive` with `reason`. */
  close(reason: Error): void {
    this.reader.close(reason);
  }

  private async readMessage(): Promise<Message> {
    const message = await this.packets.read();
    this.keyUsage.byteCount += message.payload.length;
    if (message.type === MessageType.DISCONNECT) {
      const reasonCode = message.fields.readUint32();
      const reason = message.fields.readDisplayText();
      throw new SshError("disconnected", `server disconnected with reasonCode ${reasonCode}`, {
        reason,
      });
    }
    return message;
  }

  /** A strict first exchange tolerates no other message, which prevents prefix truncation. */
  private async readExchangeMessage(expectedType: number): Promise<Message> {
    const isStrictFirstExchange = this.isStrict && this.sessionId === EMPTY_BYTES;
    for (;;) {
      const message = await this.readMessage();
      if (message.type === expectedType) {
        return message;
      }
      if (isStrictFirstExchange || !IGNORED_TYPES.includes(message.type)) {
        throw createUnexpectedMessageError(message, "key exchange");
      }
    }
  }

  private startExchange(): PendingExchange {
    if (!this.pendingExchange) {
      const clientKexInit = encodeKexInit(this.options.crypto, this.hostKeyAlgorithms);
      this.pendingExchange = { clientKexInit, heldPayloads: [] };
      this.packets.write(clientKexInit);
    }
    return this.pendingExchange;
  }

  private async completeExchange(serverKexInit: Message): Promise<void> {
    const { crypto } = this.options;
    const { clientKexInit, heldPayloads } = this.startExchange();
    const algorithms = negotiateAlgorithms(serverKexInit.fields, this.hostKeyAlgorithms);
    const isFirstExchange = this.sessionId === EMPTY_BYTES;
    if (isFirstExchange && algorithms.supportsStrictKex) {
      this.isStrict = true;
      if (serverKexInit.sequenceNumber !== 0) {
        throw createProtocolError("KEXINIT is not the first packet of a strict key exchange");
      }
    }
    if (algorithms.hasWrongGuess) {
      await this.readMessage();
    }

    const { hostKey, sharedSecret, exchangeHash } = await runEcdh(crypto, {
      algorithms,
      serverIdentification: this.serverIdentification,
      clientKexInit,
      serverKexInit: serverKexInit.payload,
      requestReply: async (payload) => {
        this.packets.write(payload);
        return (await this.readExchangeMessage(MessageType.KEX_ECDH_REPLY)).fields;
      },
    });
    await this.verifyHostKey(hostKey);

    const sessionId = isFirstExchange ? exchangeHash : this.sessionId;
    const material = { sharedSecret, exchangeHash, sessionId };
    const outgoingCipher = await createPacketCipher(
      crypto,
      material,
      "outgoing",
      algorithms.outgoing,
    );
    const incomingCipher = await createPacketCipher(
      crypto,
      material,
      "incoming",
      algorithms.incoming,
    );

    this.packets.write(encodeMessage(MessageType.NEWKEYS));
    this.packets.outgoing.replaceCipher(outgoingCipher, this.isStrict);
    await this.readExchangeMessage(MessageType.NEWKEYS);
    this.packets.incoming.replaceCipher(incomingCipher, this.isStrict);

    this.sessionId = sessionId;
    this.keyUsage = { byteCount: 0, startTime: Date.now() };
    this.pendingExchange = undefined;
    heldPayloads.forEach((payload) => this.send(payload));
  }

  private async verifyHostKey(hostKey: PublicKey): Promise<void> {
    if (!this.trustedHostKey) {
      await this.options.verifyHostKey(hostKey);
      this.trustedHostKey = hostKey;
    } else if (hostKey.blob !== this.trustedHostKey.blob) {
      throw new SshError("hostKeyChanged", "server presented another host key while rekeying");
    }
  }
}
