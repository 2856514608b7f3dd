import { type StoreApi, createStore } from "zustand/vanilla";

import type { ChallengeQuestion, HostKeyQuestion, SshPrompter } from "services/transport/sshTunnel";
import { isSameAddress } from "services/transport/trustedHosts";

interface PromptBase {
  id: number;
  decline: () => void;
}

export interface HostKeyPrompt extends PromptBase {
  kind: "hostKey";
  question: HostKeyQuestion;
  accept: () => void;
}

export interface ChallengePrompt extends PromptBase {
  kind: "challenge";
  question: ChallengeQuestion;
  /** Hands `answers` to the login. The store never holds them. */
  submit: (answers: string[]) => void;
}

export type SshPrompt = HostKeyPrompt | ChallengePrompt;

export interface SshPromptState extends SshPrompter {
  /** Unanswered questions, oldest first. The app shows one at a time. */
  prompts: SshPrompt[];
}

export type SshPromptStore = StoreApi<SshPromptState>;

/** The trusted keys must match too, so that accepting a first-use prompt never skips a warning. */
const isSameQuestion = (left: HostKeyQuestion, right: HostKeyQuestion): boolean =>
  isSameAddress(left, right) &&
  left.presentedKey.fingerprint === right.presentedKey.fingerprint &&
  left.trustedHost?.fingerprint === right.trustedHost?.fingerprint;

export const createSshPromptStore = (): SshPromptStore =>
  createStore<SshPromptState>((set, get) => {
    let lastPromptId = 0;

    /** Resolves with the answer, or with undefined when the prompt is declined or withdrawn. */
    const enqueuePrompt = <Answer>(
      signal: AbortSignal,
      createPrompt: (base: PromptBase, settlePrompt: (answer: Answer) => void) => SshPrompt,
    ): Promise<Answer | undefined> =>
      new Promise((resolve) => {
        lastPromptId += 1;
        const id = lastPromptId;
        const settlePrompt = (answer?: Answer): void => {
          signal.removeEventListener("abort", decline);
          set({ prompts: get().prompts.filter((prompt) => prompt.id !== id) });
          resolve(answer);
        };
        const decline = (): void => settlePrompt();

        if (signal.aborted) {
          decline();
          return;
        }
        signal.addEventListener("abort", decline);
        set({ prompts: [...get().prompts, createPrompt({ id, decline }, settlePrompt)] });
      });

    /** Sessions that wait for the same key of one bastion share a single acceptance. */
    const acceptDuplicate = (question: HostKeyQuestion): void =>
      get()
        .prompts.filter((prompt) => prompt.kind === "hostKey")
        .find((prompt) => isSameQuestion(prompt.question, question))
        ?.accept();

    return {
      prompts: [],
      confirmHostKey: async (question, signal) => {
        const isAccepted = await enqueuePrompt<true>(signal, (base, settlePrompt) => ({
          ...base,
          kind: "hostKey",
          question,
          accept: () => {
            // A sheet stays tappable while it closes, also after its prompt was declined.
            if (get().prompts.some(({ id }) => id === base.id)) {
              settlePrompt(true);
              acceptDuplicate(question);
            }
          },
        }));
        return isAccepted ?? false;
      },
      answerChallenge: (question, signal) =>
        enqueuePrompt<string[]>(signal, (base, submit) => ({
          ...base,
          kind: "challenge",
          question,
          submit,
        })),
    };
  });
