import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CommandText } from "components/CommandText";
import { useTerminal } from "components/screens/TerminalScreen/hooks/useTerminal";
import { Badge } from "components/ui/Badge";
import { Button } from "components/ui/Button";
import { ButtonRow } from "components/ui/ButtonRow";
import { Sheet } from "components/ui/Sheet";
import { Text } from "components/ui/Text";
import { useConnection, useSessionStatus } from "hooks/useSession";
import { classifyCommand } from "redis/cli/classify";
import type { CommandLine } from "redis/cli/parseInput";

/** More lines get a full-height sheet with a virtualized list. */
const MAX_FITTED_LINE_COUNT = 6;

const PreviewLine = ({ line, index }: { line: CommandLine; index: number }): ReactElement => {
  const { t } = useTranslation();
  const { isReadOnly } = useConnection();
  const { refusal, danger } = classifyCommand(line.command, { isReadOnly, isInTransaction: false });
  return (
    <View className="flex-row items-start gap-2 px-3 py-1.5">
      <Text variant="data" color="secondary" className="min-w-5 text-right">
        {index + 1}
      </Text>
      <CommandText text={line.text} numberOfLines={3} className="flex-1" />
      {refusal ? (
        <Badge tone="amber" label={t("terminal.preview.refused")} />
      ) : (
        danger && <Badge tone="red" label={t("terminal.preview.dangerous")} />
      )}
    </View>
  );
};

/** Shows several pasted lines before they run. */
export const PreviewSheet = ({ lines }: { lines: readonly CommandLine[] }): ReactElement => {
  const { t } = useTranslation();
  const { name } = useConnection();
  const currentDb = useSessionStatus((status) => status.currentDb);
  const runPreview = useTerminal((state) => state.runPreview);
  const closePreview = useTerminal((state) => state.closePreview);
  const [shouldRun, setShouldRun] = useState<boolean>();
  const keepFirstAnswer = (answer: boolean): void => setShouldRun((first) => first ?? answer);
  const isFitted = lines.length <= MAX_FITTED_LINE_COUNT;

  return (
    <Sheet
      isOpen={shouldRun === undefined}
      onClose={() => keepFirstAnswer(false)}
      onDismissed={() => (shouldRun ? void runPreview() : closePreview())}
      size={isFitted ? "content" : "full"}
      title={t("terminal.preview.title", { count: lines.length })}
      subtitle={t("terminal.preview.message", { name, index: currentDb })}
    >
      {isFitted ? (
        <View className="rounded-input bg-card py-1.5">
          {lines.map((line, index) => (
            <PreviewLine key={index} line={line} index={index} />
          ))}
        </View>
      ) : (
        <View className="flex-1 overflow-hidden rounded-input bg-card py-1.5">
          <FlashList
            data={lines}
            renderItem={({ item, index }) => <PreviewLine line={item} index={index} />}
          />
        </View>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("common.cancel")}
          onPress={() => keepFirstAnswer(false)}
        />
        <Button label={t("terminal.preview.run")} onPress={() => keepFirstAnswer(true)} />
      </ButtonRow>
    </Sheet>
  );
};
