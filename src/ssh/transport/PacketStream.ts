/** Packet order and sequence numbers (RFC 4253 section 6.4). */
import { toError } from "helpers/AppError";
import type { ByteStream } from "helpers/byteStream";
import type { ByteString } from "helpers/bytes";
import { createTaskQueue } from "helpers/createTaskQueue";
import type { WebCrypto } from "helpers/webCrypto";
import { type Message, parseMessage } from "ssh/messages";
import type { StreamReader } from "ssh/transport/StreamReader";
import {
  PLAINTEXT_CIPHER,
  type PacketCipher,
  addPadding,
  removePadding,
} from "ssh/transport/packet";

class Direction {
  cipher = PLAINTEXT_CIPHER;
  private nextSequenceNumber = 0;

  takeSequenceNumber(): number {
    const sequenceNumber = this.nextSequenceNumber;
    this.nextSequenceNumber = (sequenceNumber + 1) >>> 0;
    return sequenceNumber;
  }

  /** Strict key exchange restarts the sequence numbers with each new key. */
  replaceCipher(cipher: PacketCipher, isStrict: boolean): void {
    this.cipher = cipher;
    if (isStrict) {
      this.nextSequenceNumber = 0;
    }
  }
}

export class PacketStream {
  readonly incoming = new Direction();
  /** A change of cipher applies to later calls of `write`, not to packets that are still queued. */
  readonly outgoing = new Direction();
  private readonly enqueueWrite = createTaskQueue();

  constructor(
    private readonly crypto: WebCrypto,
    private readonly stream: ByteStream,
    private readonly reader: StreamReader,
  ) {}

  /** Sends packets in call order. A failure to encrypt one is reported by `read`. */
  write(payload: ByteString): void {
    const { cipher } = this.outgoing;
    const sequenceNumber = this.outgoing.takeSequenceNumber();
    this.enqueueWrite(async () => {
      const body = addPadding(this.crypto, payload, cipher.alignment);
      this.stream.write(await cipher.encodePacket(body, sequenceNumber));
    }).catch((error: unknown) => this.reader.close(toError(error)));
  }

  async read(): Promise<Message> {
    const sequenceNumber = this.incoming.takeSequenceNumber();
    const body = await this.incoming.cipher.readPacket(this.reader, sequenceNumber);
    return parseMessage(removePadding(body), sequenceNumber);
  }
}
