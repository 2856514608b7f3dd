import type { ByteString } from "helpers/bytes";

export interface ByteStreamListener {
  onData: (bytes: ByteString) => void;
  /** Called once when the peer or a failure ends the stream. Never called after `close()`. */
  onClose: (error?: Error) => void;
}

/** An open duplex stream: a TCP socket, a TLS socket or an SSH channel. */
export interface ByteStream {
  /** Does nothing once the stream has ended. */
  write: (bytes: ByteString) => void;
  /** Frees the stream. Idempotent. */
  close: () => void;
  /** Sets the only listener, and delivers to it every event that preceded the call. */
  setListener: (listener: ByteStreamListener) => void;
}

export interface ByteStreamSource {
  stream: ByteStream;
  emitData: (bytes: ByteString) => void;
  emitClose: (error?: Error) => void;
}

/**
 * Builds a `ByteStream` on `sink`. The implementer reports incoming events through `emitData` and
 * `emitClose`. `sink.close` is called exactly once, whichever side ends the stream.
 */
export const createByteStream = (sink: Pick<ByteStream, "write" | "close">): ByteStreamSource => {
  const pendingEvents: ((listener: ByteStreamListener) => void)[] = [];
  let currentListener: ByteStreamListener | undefined;
  let hasEnded = false;

  const flushEvents = (): void => {
    while (currentListener && pendingEvents.length > 0) {
      pendingEvents.shift()?.(currentListener);
    }
  };

  const endStream = (): void => {
    if (!hasEnded) {
      hasEnded = true;
      sink.close();
    }
  };

  return {
    stream: {
      write: (bytes) => {
        if (!hasEnded) {
          sink.write(bytes);
        }
      },
      close: () => {
        pendingEvents.length = 0;
        endStream();
      },
      setListener: (listener) => {
        currentListener = listener;
        flushEvents();
      },
    },
    emitData: (bytes) => {
      if (!hasEnded) {
        pendingEvents.push((listener) => listener.onData(bytes));
        flushEvents();
      }
    },
    emitClose: (error) => {
      if (!hasEnded) {
        endStream();
        pendingEvents.push((listener) => listener.onClose(error));
        flushEvents();
      }
    },
  };
};
