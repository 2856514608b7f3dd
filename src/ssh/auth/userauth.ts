/** Authentication requests and their replies (RFC 4252 section 5). */
import type { ByteString } from "helpers/bytes";
import {
  type Message,
  MessageType,
  createUnexpectedMessageError,
  encodeMessage,
} from "ssh/messages";
import type { SshTransport } from "ssh/transport/SshTransport";
import { encodeText } from "ssh/wire";

export interface AuthResult {
  /** "partial" means that the method succeeded and the server requires another. */
  outcome: "success" | "partial" | "failure";
  /** The methods that can continue. */
  methods: string[];
}

export interface AuthContext {
  transport: SshTransport;
  user: string;
}

export const encodeAuthRequest = (
  user: string,
  method: string,
  ...fields: ByteString[]
): ByteString =>
  encodeMessage(
    MessageType.USERAUTH_REQUEST,
    ...[user, "ssh-connection", method].map(encodeText),
    ...fields,
  );

/** Skips banners, and the acceptance of the service request that the first login follows. */
export const receiveAuthReply = async (transport: SshTransport): Promise<Message> => {
  for (;;) {
    const message = await transport.receive();
    if (
      message.type !== MessageType.USERAUTH_BANNER &&
      message.type !== MessageType.SERVICE_ACCEPT
    ) {
      return message;
    }
  }
};

export const parseAuthResult = (message: Message): AuthResult => {
  if (message.type === MessageType.USERAUTH_SUCCESS) {
    return { outcome: "success", methods: [] };
  }
  if (message.type !== MessageType.USERAUTH_FAILURE) {
    throw createUnexpectedMessageError(message, "authentication");
  }
  const methods = message.fields.readNameList();
  return { outcome: message.fields.readBoolean() ? "partial" : "failure", methods };
};

/** Sends the "none" request (section 5.2), whose failure lists the methods that the server accepts. */
export const requestMethods = async ({ transport, user }: AuthContext): Promise<AuthResult> => {
  transport.send(encodeAuthRequest(user, "none"));
  return parseAuthResult(await receiveAuthReply(transport));
};
