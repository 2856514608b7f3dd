/** Password authentication (RFC 4252 section 8). */
import { SshError } from "ssh/SshError";
import {
  type AuthContext,
  type AuthResult,
  encodeAuthRequest,
  parseAuthResult,
  receiveAuthReply,
} from "ssh/auth/userauth";
import { MessageType } from "ssh/messages";
import { encodeBoolean, encodeText } from "ssh/wire";

export const PASSWORD_METHOD = "password";

export const sendPassword = async (
  { transport, user }: AuthContext,
  password: string,
): Promise<AuthResult> => {
  transport.send(
    encodeAuthRequest(user, PASSWORD_METHOD, encodeBoolean(false), encodeText(password)),
  );
  const reply = await receiveAuthReply(transport);
  if (reply.type === MessageType.USERAUTH_PASSWD_CHANGEREQ) {
    throw new SshError("passwordExpired", "server requires a password change", { user });
  }
  return parseAuthResult(reply);
};
