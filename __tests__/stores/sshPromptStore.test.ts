import type { HostKeyQuestion } from "services/transport/sshTunnel";
import { type HostKeyPrompt, createSshPromptStore } from "stores/sshPromptStore";

const FIRST_USE: HostKeyQuestion = {
  host: "bastion.example.com",
  port: 22,
  presentedKey: { keyType: "Ed25519", fingerprint: "SHA256:presented" },
  trustedHost: undefined,
};
const CHANGED_KEY: HostKeyQuestion = {
  ...FIRST_USE,
  trustedHost: {
    host: FIRST_USE.host,
    port: FIRST_USE.port,
    keyFormat: "ssh-ed25519",
    keyType: "Ed25519",
    fingerprint: "SHA256:trusted",
    trustedAt: "2026-11-03T12:00:00Z",
  },
};

const enqueueQuestions = (...questions: HostKeyQuestion[]) => {
  const store = createSshPromptStore();
  const { signal } = new AbortController();
  questions.forEach((question) => void store.getState().confirmHostKey(question, signal));
  return {
    firstPrompt: store.getState().prompts[0] as HostKeyPrompt,
    getPendingQuestions: () => store.getState().prompts.map(({ question }) => question),
  };
};

it("keeps a changed-key warning when a first-use prompt for the same key is accepted", () => {
  const { firstPrompt, getPendingQuestions } = enqueueQuestions(FIRST_USE, CHANGED_KEY);
  firstPrompt.accept();
  expect(getPendingQuestions()).toEqual([CHANGED_KEY]);
});

it("accepts nothing through a prompt that was already declined", () => {
  const { firstPrompt, getPendingQuestions } = enqueueQuestions(CHANGED_KEY, CHANGED_KEY);
  firstPrompt.decline();
  firstPrompt.accept();
  expect(getPendingQuestions()).toEqual([CHANGED_KEY]);
});
