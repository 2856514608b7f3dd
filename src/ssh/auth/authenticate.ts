/** The order of authentication methods, and partial success (RFC 4252 sections 5.1 and 5.2). */
import { asBytes } from "helpers/bytes";
import { toDisplayText } from "helpers/displayText";
import type { WebCrypto } from "helpers/webCrypto";
import { SshError } from "ssh/SshError";
import { ChallengeResponder, PASSWORD_CHALLENGE } from "ssh/auth/ChallengeResponder";
import {
  type ChallengeHandler,
  KEYBOARD_INTERACTIVE_METHOD,
  runKeyboardInteractive,
} from "ssh/auth/keyboardInteractive";
import { PASSWORD_METHOD, sendPassword } from "ssh/auth/password";
import { PUBLIC_KEY_METHOD, sendSignature } from "ssh/auth/publicKeyAuth";
import { type AuthContext, type AuthResult, requestMethods } from "ssh/auth/userauth";
import type { SshPrivateKey } from "ssh/keys/importSshPrivateKey";
import { MessageType, encodeMessage } from "ssh/messages";
import type { SshTransport } from "ssh/transport/SshTransport";
import { encodeText } from "ssh/wire";

export type SshCredential = { password: string } | { privateKey: SshPrivateKey };

export interface LoginOptions {
  crypto: WebCrypto;
  user: string;
  credential: SshCredential;
  /** Asks the user for whatever the server requires besides `credential`. */
  answerChallenge: ChallengeHandler;
}

interface LoginContext extends AuthContext {
  crypto: WebCrypto;
  responder: ChallengeResponder;
}

const MAX_METHODS_LENGTH = 200;

const createUnsupportedMethodError = (methodNames: string[]): SshError => {
  const methods = toDisplayText(asBytes(methodNames.join(", ")), MAX_METHODS_LENGTH);
  return new SshError("unsupportedLoginMethod", `server accepts only ${methods}`, { methods });
};

/**
 * Completes one factor through keyboard-interactive or the password method, or throws. A rejected
 * answer is not repeated through the other method, because servers lock accounts after a few.
 */
const runChallengeMethod = async (
  context: LoginContext,
  methods: string[],
): Promise<AuthResult> => {
  const { user, responder } = context;
  const previousAnswerCount = responder.answerSources.length;
  const getAnswerSources = () => responder.answerSources.slice(previousAnswerCount);

  let result: AuthResult = { outcome: "failure", methods };
  if (methods.includes(KEYBOARD_INTERACTIVE_METHOD)) {
    result = await runKeyboardInteractive(context, (challenge) =>
      responder.answerChallenge(challenge),
    );
  }
  // OpenSSH without PAM lists keyboard-interactive, and fails it without a challenge.
  const isUnanswered = result.outcome === "failure" && getAnswerSources().length === 0;
  if (isUnanswered) {
    if (!result.methods.includes(PASSWORD_METHOD)) {
      throw createUnsupportedMethodError(result.methods);
    }
    const [password = ""] = await responder.answerChallenge(PASSWORD_CHALLENGE);
    result = await sendPassword(context, password);
  }

  if (result.outcome === "failure") {
    const code = getAnswerSources().includes("user") ? "answerRejected" : "passwordRejected";
    throw new SshError(code, "server refused the answer to its challenge", { user });
  }
  return result;
};

/** Resolves once the server has accepted `privateKey`, or has completed the login without it. */
const logInWithKey = async (
  context: LoginContext,
  privateKey: SshPrivateKey,
): Promise<AuthResult> => {
  const { crypto, user } = context;
  for (;;) {
    let result = await sendSignature(crypto, context, privateKey);
    if (result.outcome !== "failure") {
      return result;
    }
    if (result.methods.includes(PUBLIC_KEY_METHOD)) {
      throw new SshError("keyRejected", "server refused the key", { user });
    }
    // The server requires other factors before it lists the public key method.
    while (!result.methods.includes(PUBLIC_KEY_METHOD)) {
      result = await runChallengeMethod(context, result.methods);
      if (result.outcome === "success") {
        return result;
      }
    }
  }
};

/**
 * Logs in. The first request follows the service request at once, which saves a round trip. A
 * signature reveals nothing, so it is sent first; a password waits until the server asks for one.
 */
export const authenticate = async (
  transport: SshTransport,
  { crypto, user, credential, answerChallenge }: LoginOptions,
): Promise<void> => {
  const savedPassword = "password" in credential ? credential.password : undefined;
  const responder = new ChallengeResponder(savedPassword, answerChallenge);
  const context = { transport, user, crypto, responder };

  transport.send(encodeMessage(MessageType.SERVICE_REQUEST, encodeText("ssh-userauth")));
  let result =
    "privateKey" in credential
      ? await logInWithKey(context, credential.privateKey)
      : await requestMethods(context);
  while (result.outcome !== "success") {
    result = await runChallengeMethod(context, result.methods);
  }
};
