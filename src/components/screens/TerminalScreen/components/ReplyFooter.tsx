import type { TFunction } from "i18next";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isCollapsible } from "components/screens/TerminalScreen/scrollbackRows";
import { Chip } from "components/ui/Chip";
import { Text } from "components/ui/Text";
import { formatByteSize } from "helpers/format";
import type { ReplyOutput } from "redis/cli/replyOutput";
import { TruncatedString } from "redis/reply";
import type { ScrollbackEntry } from "services/terminal/scrollback";

/** Fewer top-level elements, like the two of a SCAN reply, say nothing about the reply's size. */
const MIN_NAMED_ELEMENT_COUNT = 3;

const getExpandLabel = ({ reply, isReport, byteCount }: ReplyOutput, t: TFunction): string => {
  const size = formatByteSize(byteCount);
  if (reply instanceof TruncatedString) {
    return t("terminal.entry.showTruncated", { size, fullSize: formatByteSize(reply.length) });
  }
  if (!Array.isArray(reply)) {
    return t("terminal.entry.showBytes", { size });
  }
  return reply.length < MIN_NAMED_ELEMENT_COUNT
    ? t("terminal.entry.showAll")
    : t(isReport ? "terminal.entry.showLines" : "terminal.entry.showItems", {
        count: reply.length,
      });
};

interface ReplyFooterProps {
  entry: ScrollbackEntry;
  onToggle: () => void;
}

/** Expands and collapses a long reply. Empty for a short one. */
export const ReplyFooter = ({ entry, onToggle }: ReplyFooterProps): ReactElement | null => {
  const { t } = useTranslation();
  const { output, isExpanded } = entry;
  if (!output || !isCollapsible(entry)) {
    return null;
  }
  return (
    <View className="items-start pb-2">
      {output.isPartial && (
        <Text variant="small" color="amber" className="pb-1">
          {t("terminal.entry.partial", { size: formatByteSize(output.byteCount) })}
        </Text>
      )}
      <Chip
        icon={isExpanded ? ChevronUp : ChevronDown}
        label={isExpanded ? t("terminal.entry.collapse") : getExpandLabel(output, t)}
        onPress={onToggle}
      />
    </View>
  );
};
