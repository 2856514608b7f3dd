import { MEGABYTE } from "config/limits";
import type { ByteStream } from "helpers/byteStream";
import { type ByteString, EMPTY_BYTES, asBytes } from "helpers/bytes";
import { SshError, createProtocolError } from "ssh/SshError";
import { sliceBytes } from "ssh/wire";

/** Channel windows keep a conforming server far below this, also while the user is deciding. */
export const MAX_BUFFERED_LENGTH = 32 * MEGABYTE;

/** Turns the events of a `ByteStream` into reads of an exact length, one read at a time. */
export class StreamReader {
  private chunks: ByteString[] = [];
  private bufferedLength = 0;
  private endError: Error | undefined;
  private resumeRead: (() => void) | undefined;

  constructor(private readonly stream: ByteStream) {
    stream.setListener({
      onData: (bytes) => this.appendChunk(bytes),
      onClose: (error) =>
        this.endReads(new SshError("connectionLost", error?.message ?? "server closed the stream")),
    });
  }

  /** Rejects when the stream ends before `length` bytes have arrived. */
  async read(length: number): Promise<ByteString> {
    while (this.bufferedLength < length) {
      if (this.endError) {
        throw this.endError;
      }
      await new Promise<void>((resolve) => {
        this.resumeRead = resolve;
      });
    }
    return this.takeBytes(length);
  }

  /** Closes the stream, discards what is buffered, and rejects reads with `error`. */
  close(error: Error): void {
    this.stream.close();
    this.chunks = [];
    this.bufferedLength = 0;
    this.endReads(error);
  }

  private appendChunk(bytes: ByteString): void {
    this.chunks.push(bytes);
    this.bufferedLength += bytes.length;
    if (this.bufferedLength > MAX_BUFFERED_LENGTH) {
      const message = `bufferedLength ${this.bufferedLength} exceeds MAX_BUFFERED_LENGTH ${MAX_BUFFERED_LENGTH}`;
      this.close(createProtocolError(message));
    }
    this.resumeRead?.();
  }

  private endReads(error: Error): void {
    this.endError ??= error;
    this.resumeRead?.();
  }

  private takeBytes(length: number): ByteString {
    const parts: ByteString[] = [];
    let missingLength = length;
    let remainder = EMPTY_BYTES;
    for (const chunk of this.chunks) {
      if (missingLength <= 0) {
        break;
      }
      parts.push(sliceBytes(chunk, 0, missingLength));
      remainder = sliceBytes(chunk, missingLength);
      missingLength -= chunk.length;
    }
    this.chunks.splice(0, parts.length, ...(remainder ? [remainder] : []));
    this.bufferedLength -= length;
    // `parts` can exceed the engine's limit on arguments, so it is not spread into `concatBytes`.
    return asBytes(parts.join(""));
  }
}
