import { type ReactElement, memo } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, View } from "react-native";

import { CommandText } from "components/CommandText";
import type { ScrollbackRow } from "components/screens/TerminalScreen/scrollbackRows";
import { Badge } from "components/ui/Badge";
import { Text } from "components/ui/Text";
import { formatLatency } from "helpers/format";
import { useSessionStatus } from "hooks/useSession";
import { useColors } from "hooks/useTheme";
import type { ScrollbackEntry } from "services/terminal/scrollback";

import { EntryNotice } from "./EntryNotice";
import { ReplyFooter } from "./ReplyFooter";
import { ReplyLines } from "./ReplyLines";

interface EntryRowProps extends ScrollbackRow {
  onSelect: (entry: ScrollbackEntry) => void;
  onToggle: (entry: ScrollbackEntry) => void;
}

/** Names the DB only once the session has left it, so that old output is not taken for current. */
const CommandHeading = ({ entry }: { entry: ScrollbackEntry }): ReactElement => {
  const { t } = useTranslation();
  const currentDb = useSessionStatus((status) => status.currentDb);
  const { commandText = "", databaseIndex = currentDb, durationMs } = entry;
  return (
    <View className="flex-row items-start gap-2 pb-0.5 pt-2.5">
      <Text variant="data" color="violet" aria-hidden>
        ›
      </Text>
      <CommandText text={commandText} numberOfLines={4} className="flex-1" />
      {databaseIndex !== currentDb && (
        <Badge label={t("common.database", { index: databaseIndex })} />
      )}
      {durationMs !== undefined && (
        <Text variant="caption" color="secondary" figures="tabular" className="pt-[3px]">
          {formatLatency(durationMs)}
        </Text>
      )}
    </View>
  );
};

const RunningIndicator = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 py-0.5">
      <ActivityIndicator aria-hidden size="small" color={useColors().violet} />
      <Text variant="small" color="secondary">
        {t("terminal.entry.running")}
      </Text>
    </View>
  );
};

export const EntryRow = memo(function EntryRow(props: EntryRowProps): ReactElement {
  const { entry, startIndex, endIndex, isLast, onSelect, onToggle } = props;
  const { commandText, output, error } = entry;
  const { t } = useTranslation();

  return (
    <View>
      {commandText !== undefined && (
        <Pressable
          role="button"
          accessibilityHint={t("terminal.entry.actionsHint")}
          onPress={() => onSelect(entry)}
          className="px-page active:bg-card"
        >
          {startIndex === 0 && <CommandHeading entry={entry} />}
          {output && <ReplyLines output={output} startIndex={startIndex} endIndex={endIndex} />}
          {!output && !error && <RunningIndicator />}
          {isLast && !error && <View className="h-2.5" />}
        </Pressable>
      )}
      {isLast && (
        <View className="mx-page border-b border-divider">
          {error && <EntryNotice error={error} />}
          <ReplyFooter entry={entry} onToggle={() => onToggle(entry)} />
        </View>
      )}
    </View>
  );
});
