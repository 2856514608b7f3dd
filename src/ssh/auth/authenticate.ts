/** The order of authentication methods, and partial success (RFC 4252 section 5.1). */
import { asBytes } from "helpers/bytes";
import { toDisplayText } from "helpers/displayText";
import type { WebCrypto } from "helpers/webCrypto";
import { SshError, type SshErrorCode } from "ssh/SshError";
import {
  type Challenge,
  type ChallengeHandler,
  KEYBOARD_INTERACTIVE_METHOD,
  runKeyboardInteractive,
} from "ssh/auth/keyboardInteractive";
import { PASSWORD_METHOD, sendPassword } from "ssh/auth/password";
import { PUBLIC_KEY_METHOD, sendSignature } from "ssh/auth/publicKeyAuth";
import type { AuthContext, AuthResult } from "ssh/auth/userauth";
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

type LoginContext = AuthContext & LoginOptions;

const PASSWORD_PROMPT = /passw/i;
const OTHER_PASSWORD_PROMPT = /one.time|\botp\b|\bnew\b/i;
const PASSWORD_CHALLENGE: Challenge = {
  name: "",
  instruction: "",
  prompts: [{ text: "", isSecret: true }],
};
const MAX_METHODS_LENGTH = 200;

const isPasswordChallenge = ({ prompts }: Challenge): boolean =>
  prompts.length === 1 &&
  prompts.every(
    ({ text, isSecret }) =>
      isSecret && PASSWORD_PROMPT.test(text) && !OTHER_PASSWORD_PROMPT.test(text),
  );

const createUnsupportedMethodError = (methodNames: string[]): SshError => {
  const methods = toDisplayText(asBytes(methodNames.join(", ")), MAX_METHODS_LENGTH);
  return new SshError("unsupportedLoginMethod", `server accepts only ${methods}`, { methods });
};

/** Throws unless `result` is progress. `code` applies when the server does accept `method`. */
const requireProgress = (
  result: AuthResult,
  user: string,
  method: string,
  code: SshErrorCode,
): AuthResult => {
  if (result.outcome !== "failure") {
    return result;
  }
  throw result.methods.includes(method)
    ? new SshError(code, `server refused ${method} authentication`, { user })
    : createUnsupportedMethodError(result.methods);
};

const logInWithPassword = async (context: LoginContext, password: string): Promise<AuthResult> => {
  const result = await sendPassword(context, password);
  if (result.outcome !== "failure" || !result.methods.includes(KEYBOARD_INTERACTIVE_METHOD)) {
    return requireProgress(result, context.user, PASSWORD_METHOD, "passwordRejected");
  }

  let hasSentPassword = false;
  let failureCode: SshErrorCode = "passwordRejected";
  const interactiveResult = await runKeyboardInteractive(context, (challenge) => {
    if (!hasSentPassword && isPasswordChallenge(challenge)) {
      hasSentPassword = true;
      return Promise.resolve([password]);
    }
    failureCode = "answerRejected";
    return context.answerChallenge(challenge);
  });
  return requireProgress(interactiveResult, context.user, KEYBOARD_INTERACTIVE_METHOD, failureCode);
};

const logInWithCredential = async (context: LoginContext): Promise<AuthResult> => {
  const { crypto, credential, user } = context;
  if ("password" in credential) {
    return logInWithPassword(context, credential.password);
  }
  const result = await sendSignature(crypto, context, credential.privateKey);
  return requireProgress(result, user, PUBLIC_KEY_METHOD, "keyRejected");
};

const askForNextFactor = async (context: LoginContext, methods: string[]): Promise<AuthResult> => {
  const { user, answerChallenge } = context;
  if (methods.includes(KEYBOARD_INTERACTIVE_METHOD)) {
    const result = await runKeyboardInteractive(context, answerChallenge);
    return requireProgress(result, user, KEYBOARD_INTERACTIVE_METHOD, "answerRejected");
  }
  if (methods.includes(PASSWORD_METHOD)) {
    const [password = ""] = await answerChallenge(PASSWORD_CHALLENGE);
    return requireProgress(
      await sendPassword(context, password),
      user,
      PASSWORD_METHOD,
      "answerRejected",
    );
  }
  throw createUnsupportedMethodError(methods);
};

/** Logs in. The first request follows the service request at once, which saves two round trips. */
export const authenticate = async (
  transport: SshTransport,
  options: LoginOptions,
): Promise<void> => {
  const context = { ...options, transport };
  transport.send(encodeMessage(MessageType.SERVICE_REQUEST, encodeText("ssh-userauth")));
  let result = await logInWithCredential(context);
  while (result.outcome === "partial") {
    result = await askForNextFactor(context, result.methods);
  }
};
