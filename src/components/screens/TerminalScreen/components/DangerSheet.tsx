import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CommandText } from "components/CommandText";
import { ConnectionTile } from "components/ConnectionTile";
import { useTerminal } from "components/screens/TerminalScreen/hooks/useTerminal";
import { ConfirmationSheet } from "components/ui/ConfirmationSheet";
import { Text } from "components/ui/Text";
import { useConnection } from "hooks/useSession";
import type { Confirmation } from "stores/terminalRunner";

/** Returns the number of keys that FLUSHDB would remove, if the server tells. */
const useFlushedKeyCount = ({ danger, databaseIndex }: Confirmation): number | undefined => {
  const fetchKeyCount = useTerminal((state) => state.fetchKeyCount);
  const [keyCount, setKeyCount] = useState<number>();
  useEffect(() => {
    if (danger.effect === "flushDatabase") {
      // Without a count, the message says "all of this DB's keys".
      fetchKeyCount(databaseIndex).then(setKeyCount, () => undefined);
    }
  }, [danger, databaseIndex, fetchKeyCount]);
  return keyCount;
};

/** The typed confirmation of a dangerous command. */
export const DangerSheet = ({ confirmation }: { confirmation: Confirmation }): ReactElement => {
  const { t } = useTranslation();
  const { line, danger, databaseIndex: index, answer } = confirmation;
  const connection = useConnection();
  const keyCount = useFlushedKeyCount(confirmation);
  const { name } = connection;
  const values = {
    name,
    index,
    command: danger.commandName,
    argumentCount: line.command.length - 1,
  };

  const target = (
    <View className="flex-row items-center gap-3 rounded-input bg-card px-3 py-2.5">
      <ConnectionTile connection={connection} size="small" />
      <View className="flex-1">
        <Text variant="captionStrong" color="secondary">
          {`${name} · ${t("common.database", { index })}`}
        </Text>
        <CommandText text={line.text} numberOfLines={3} />
      </View>
    </View>
  );

  return (
    <ConfirmationSheet
      request={{
        title: t(`terminal.dangers.${danger.effect}.title`, values),
        message: keyCount
          ? t("terminal.flushKeyCount", { name, count: keyCount })
          : t(`terminal.dangers.${danger.effect}.message`, values),
        confirmLabel: t("terminal.input.run"),
        requiredText: danger.commandName,
        details: target,
      }}
      onAnswer={answer}
    />
  );
};
