/** Keyboard-interactive authentication (RFC 4256 section 3). */
import { createProtocolError } from "ssh/SshError";
import {
  type AuthContext,
  type AuthResult,
  encodeAuthRequest,
  parseAuthResult,
  receiveAuthReply,
} from "ssh/auth/userauth";
import { MessageType, encodeMessage } from "ssh/messages";
import { type WireReader, encodeText, encodeUint32 } from "ssh/wire";

export const KEYBOARD_INTERACTIVE_METHOD = "keyboard-interactive";
const MAX_PROMPT_COUNT = 10;

export interface ChallengeField {
  /** The server's wording. Empty when the server asks for a password without a prompt. */
  text: string;
  isSecret: boolean;
}

export interface Challenge {
  name: string;
  instruction: string;
  prompts: ChallengeField[];
}

/** Resolves with one answer for each prompt, or rejects to end the login. */
export type ChallengeHandler = (challenge: Challenge) => Promise<string[]>;

const parseChallenge = (fields: WireReader): Challenge => {
  const name = fields.readDisplayText();
  const instruction = fields.readDisplayText();
  fields.readString(); // Language tag.
  const promptCount = fields.readUint32();
  if (promptCount > MAX_PROMPT_COUNT) {
    throw createProtocolError(
      `promptCount ${promptCount} exceeds MAX_PROMPT_COUNT ${MAX_PROMPT_COUNT}`,
    );
  }
  const prompts = Array.from({ length: promptCount }, () => ({
    text: fields.readDisplayText(),
    isSecret: !fields.readBoolean(),
  }));
  return { name, instruction, prompts };
};

export const runKeyboardInteractive = async (
  { transport, user }: AuthContext,
  answerChallenge: ChallengeHandler,
): Promise<AuthResult> => {
  const languageAndSubmethods = [encodeText(""), encodeText("")];
  transport.send(encodeAuthRequest(user, KEYBOARD_INTERACTIVE_METHOD, ...languageAndSubmethods));

  for (;;) {
    const reply = await receiveAuthReply(transport);
    if (reply.type !== MessageType.USERAUTH_INFO_REQUEST) {
      return parseAuthResult(reply);
    }
    const challenge = parseChallenge(reply.fields);
    const answers = challenge.prompts.length > 0 ? await answerChallenge(challenge) : [];
    transport.send(
      encodeMessage(
        MessageType.USERAUTH_INFO_RESPONSE,
        encodeUint32(answers.length),
        ...answers.map(encodeText),
      ),
    );
  }
};
