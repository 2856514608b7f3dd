import { hasErrorCode, toError } from "helpers/AppError";
import type { ByteStream } from "helpers/byteStream";

/**
 * Runs the TLS stream that `openTlsStream` opens inside `carrier`, and closes both together.
 * A failure of `carrier` reaches TLS as a plain end of stream, so that the replies and alerts
 * which preceded it are decrypted first. It is then reported as the cause.
 */
export const openNestedStream = async (
  carrier: ByteStream,
  openTlsStream: (carrier: ByteStream) => Promise<ByteStream>,
): Promise<ByteStream> => {
  let carrierError: Error | undefined;

  const selectCause = (tlsError?: Error): Error | undefined =>
    hasErrorCode(tlsError, "clientCertificateRequired", "clientCertificateRejected")
      ? tlsError
      : (carrierError ?? tlsError);

  try {
    const tlsStream = await openTlsStream({
      write: (bytes) => carrier.write(bytes),
      close: () => carrier.close(),
      setListener: ({ onData, onClose }) =>
        carrier.setListener({
          onData,
          onClose: (error) => {
            carrierError = error;
            onClose();
          },
        }),
    });
    return {
      write: (bytes) => tlsStream.write(bytes),
      close: () => {
        tlsStream.close();
        carrier.close();
      },
      setListener: (listener) =>
        tlsStream.setListener({
          onData: (bytes) => listener.onData(bytes),
          onClose: (error) => {
            carrier.close();
            listener.onClose(selectCause(error));
          },
        }),
    };
  } catch (error) {
    carrier.close();
    throw toError(selectCause(toError(error)));
  }
};
