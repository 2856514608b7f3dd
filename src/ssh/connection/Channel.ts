/** Data transfer, flow control and closing on an open channel (RFC 4254 sections 5.2 to 5.4). */
import { KILOBYTE, MEGABYTE } from "config/limits";
import { type ByteStream, type ByteStreamSource, createByteStream } from "helpers/byteStream";
import type { ByteString } from "helpers/bytes";
import { createProtocolError } from "ssh/SshError";
import {
  type Message,
  MessageType,
  createUnexpectedMessageError,
  encodeMessage,
} from "ssh/messages";
import { type WireReader, encodeString, encodeUint32, sliceBytes } from "ssh/wire";

export const LOCAL_WINDOW_LENGTH = 2 * MEGABYTE;
export const MAX_DATA_LENGTH = 32 * KILOBYTE;

export class Channel {
  private readonly source: ByteStreamSource;
  private readonly remoteId: number;
  private readonly maxDataLength: number;
  private remoteWindowLength: number;
  private consumedLength = 0;
  private unsentChunks: ByteString[] = [];
  private hasSentClose = false;

  /** `confirmation` holds the fields of CHANNEL_OPEN_CONFIRMATION after the recipient channel. */
  constructor(
    confirmation: WireReader,
    private readonly sendPayload: (payload: ByteString) => void,
  ) {
    this.remoteId = confirmation.readUint32();
    this.remoteWindowLength = confirmation.readUint32();
    this.maxDataLength = Math.min(confirmation.readUint32(), MAX_DATA_LENGTH);
    if (this.maxDataLength === 0) {
      throw createProtocolError("channel's maximum packet size is 0");
    }
    this.source = createByteStream({
      write: (bytes) => {
        this.unsentChunks.push(bytes);
        this.flushData();
      },
      close: () => {
        this.unsentChunks = [];
        this.sendMessage(MessageType.CHANNEL_CLOSE);
        this.hasSentClose = true;
      },
    });
  }

  get stream(): ByteStream {
    return this.source.stream;
  }

  /** `message.fields` is positioned after the recipient channel. */
  handleMessage(message: Message): void {
    const { type, fields } = message;
    switch (type) {
      case MessageType.CHANNEL_DATA:
        this.source.emitData(this.consumeData(fields));
        break;
      case MessageType.CHANNEL_EXTENDED_DATA:
        fields.readUint32(); // The data type. A forwarded connection uses none.
        this.consumeData(fields);
        break;
      case MessageType.CHANNEL_WINDOW_ADJUST:
        this.remoteWindowLength += fields.readUint32();
        this.flushData();
        break;
      case MessageType.CHANNEL_REQUEST:
        fields.readName();
        if (fields.readBoolean()) {
          this.sendMessage(MessageType.CHANNEL_FAILURE);
        }
        break;
      case MessageType.CHANNEL_EOF:
      case MessageType.CHANNEL_CLOSE:
        this.source.emitClose();
        break;
      default:
        throw createUnexpectedMessageError(message, "data transfer");
    }
  }

  /** Ends the stream because the SSH connection has ended. */
  fail(error: Error): void {
    this.hasSentClose = true;
    this.source.emitClose(error);
  }

  private sendMessage(type: number, ...fields: ByteString[]): void {
    if (!this.hasSentClose) {
      this.sendPayload(encodeMessage(type, encodeUint32(this.remoteId), ...fields));
    }
  }

  /** Data is delivered at once, so the window reopens as soon as a quarter of it is used. */
  private consumeData(fields: WireReader): ByteString {
    const data = fields.readString();
    this.consumedLength += data.length;
    if (this.consumedLength >= LOCAL_WINDOW_LENGTH / 4) {
      this.sendMessage(MessageType.CHANNEL_WINDOW_ADJUST, encodeUint32(this.consumedLength));
      this.consumedLength = 0;
    }
    return data;
  }

  private flushData(): void {
    while (this.remoteWindowLength > 0) {
      const chunk = this.unsentChunks.shift();
      if (chunk === undefined) {
        return;
      }
      const length = Math.min(chunk.length, this.maxDataLength, this.remoteWindowLength);
      if (length < chunk.length) {
        this.unsentChunks.unshift(sliceBytes(chunk, length));
      }
      this.remoteWindowLength -= length;
      this.sendMessage(MessageType.CHANNEL_DATA, encodeString(sliceBytes(chunk, 0, length)));
    }
  }
}
