import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { useAppStores } from "hooks/useAppStores";

import { ChallengeSheet } from "./ChallengeSheet";
import { ChangedHostKeySheet } from "./ChangedHostKeySheet";
import { NewHostKeySheet } from "./NewHostKeySheet";

/** Shows the oldest unanswered question of any SSH login, above whichever screen is open. */
export const SshPromptSheets = (): ReactElement | null => {
  const pendingPrompt = useStore(useAppStores().sshPrompts, (state) => state.prompts[0]);
  // An answered prompt stays rendered, so that its sheet can slide away.
  const [prompt, setPrompt] = useState(pendingPrompt);
  if (pendingPrompt && pendingPrompt !== prompt) {
    setPrompt(pendingPrompt);
  }

  if (!prompt) {
    return null;
  }
  const isOpen = prompt === pendingPrompt;
  if (prompt.kind === "challenge") {
    return <ChallengeSheet key={prompt.id} prompt={prompt} isOpen={isOpen} />;
  }
  const { trustedHost } = prompt.question;
  return trustedHost ? (
    <ChangedHostKeySheet
      key={prompt.id}
      prompt={prompt}
      trustedHost={trustedHost}
      isOpen={isOpen}
    />
  ) : (
    <NewHostKeySheet key={prompt.id} prompt={prompt} isOpen={isOpen} />
  );
};
