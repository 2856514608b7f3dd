import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useTerminal } from "components/screens/TerminalScreen/hooks/useTerminal";
import { Badge } from "components/ui/Badge";
import { Text } from "components/ui/Text";
import type { SyntaxHint } from "redis/cli/suggest";

/** Earlier parameters longer than this are left out, so that the current one stays in view. */
const MAX_LEADING_LENGTH = 14;

const HintText = ({ hint }: { hint: SyntaxHint }): ReactElement => {
  const { commandName, parameters, currentIndex = parameters.length } = hint;
  const currentText = parameters[currentIndex];
  const leadingText = parameters.slice(0, currentIndex).join(" ");
  const isShortened = currentText !== undefined && leadingText.length > MAX_LEADING_LENGTH;
  return (
    <Text variant="dataSmall" color="secondary" numberOfLines={1} className="flex-1">
      {[commandName, isShortened ? "…" : leadingText].filter(Boolean).join(" ")}{" "}
      <Text variant="dataSmall" color="violet" className="underline">
        {currentText}
      </Text>{" "}
      {parameters.slice(currentIndex + 1).join(" ")}
    </Text>
  );
};

/** The open transaction and the syntax hint. Empty when there is neither. */
export const PromptLine = ({ hint }: { hint: SyntaxHint | undefined }): ReactElement | null => {
  const { t } = useTranslation();
  const { queuedCommands, isWatching } = useTerminal((state) => state.connectionState);
  if (!hint && !queuedCommands && !isWatching) {
    return null;
  }
  return (
    <View className="min-h-7 flex-row items-center gap-2 px-page pt-1">
      {isWatching && !queuedCommands && <Badge tone="blue" label={t("terminal.input.watching")} />}
      {queuedCommands && (
        <Badge
          tone="amber"
          label={t("terminal.input.transaction", { count: queuedCommands.length })}
        />
      )}
      {hint && <HintText hint={hint} />}
    </View>
  );
};
