import type { Challenge, ChallengeHandler } from "ssh/auth/keyboardInteractive";

/** Represents the password method, which has no prompt of its own. */
export const PASSWORD_CHALLENGE: Challenge = {
  name: "",
  instruction: "",
  prompts: [{ text: "", isSecret: true }],
};

const PASSWORD_PROMPT = /passw/i;
const OTHER_SECRET_PROMPT = /one.?time|otp\b|code|token|\bnew\b/i;
/** A prompt may name the account as user@host, and those names can contain any word. */
const ACCOUNT_NAME = /[\w.-]+@[\w.-]+/g;

const isPasswordPrompt = (text: string): boolean => {
  const words = text.replace(ACCOUNT_NAME, "");
  return PASSWORD_PROMPT.test(words) && !OTHER_SECRET_PROMPT.test(words);
};

const isPasswordChallenge = (challenge: Challenge): boolean =>
  challenge === PASSWORD_CHALLENGE ||
  (challenge.prompts.length === 1 &&
    challenge.prompts.every(({ text, isSecret }) => isSecret && isPasswordPrompt(text)));

/** Answers the first password challenge with the saved password, and asks the user for all others. */
export class ChallengeResponder {
  /** The source of each answer so far, oldest first. */
  readonly answerSources: ("savedPassword" | "user")[] = [];

  constructor(
    private readonly savedPassword: string | undefined,
    private readonly askUser: ChallengeHandler,
  ) {}

  answerChallenge(challenge: Challenge): Promise<string[]> {
    const hasSentPassword = this.answerSources.includes("savedPassword");
    if (this.savedPassword !== undefined && !hasSentPassword && isPasswordChallenge(challenge)) {
      this.answerSources.push("savedPassword");
      return Promise.resolve([this.savedPassword]);
    }
    this.answerSources.push("user");
    return this.askUser(challenge);
  }
}
