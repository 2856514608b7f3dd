import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useTerminal } from "components/screens/TerminalScreen/hooks/useTerminal";
import { Button } from "components/ui/Button";
import { useIsConnected } from "hooks/useSession";

/** Stop takes the position of Run only after this delay, so a double tap cannot stop a command. */
const STOP_DELAY_MS = 500;

const BUTTON_CLASSES = "min-w-[78px]";

const StopButton = (): ReactElement => {
  const { t } = useTranslation();
  const stopCommand = useTerminal((state) => state.stopCommand);
  const [canStop, setCanStop] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setCanStop(true), STOP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Button
      variant={canStop ? "dangerSecondary" : "primary"}
      label={t(canStop ? "terminal.input.stop" : "terminal.input.run")}
      isDisabled={!canStop}
      onPress={stopCommand}
      className={BUTTON_CLASSES}
    />
  );
};

/** Run, or Stop while a command waits for its reply. */
export const RunButton = (): ReactElement => {
  const { t } = useTranslation();
  const submitDraft = useTerminal((state) => state.submitDraft);
  const isWaiting = useTerminal((state) => state.isRunning && !state.confirmation);
  const isBlank = useTerminal((state) => state.draft.text.trim() === "");
  const isConnected = useIsConnected();

  return isWaiting ? (
    <StopButton />
  ) : (
    <Button
      label={t("terminal.input.run")}
      isDisabled={!isConnected || isBlank}
      onPress={() => void submitDraft()}
      className={BUTTON_CLASSES}
    />
  );
};
