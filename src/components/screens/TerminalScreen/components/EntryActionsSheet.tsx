import ChevronUp from "lucide-react-native/icons/chevron-up";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Share from "lucide-react-native/icons/share";
import TextQuote from "lucide-react-native/icons/text-quote";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CommandText } from "components/CommandText";
import { useShareEntries } from "components/screens/TerminalScreen/hooks/useShareEntries";
import { useTerminal } from "components/screens/TerminalScreen/hooks/useTerminal";
import { ListGroup } from "components/ui/ListGroup";
import { ListRow } from "components/ui/ListRow";
import { Sheet } from "components/ui/Sheet";
import { KILOBYTE } from "config/limits";
import { useCopyText } from "hooks/useCopyText";
import { useIsConnected, useSessionStatus } from "hooks/useSession";
import { formatReplyText } from "redis/cli/formatReply";
import type { ScrollbackEntry } from "services/terminal/scrollback";

/** Android's clipboard fails near 1 MB, and escaping multiplies a reply's size. Share has no limit. */
const MAX_COPIED_REPLY_LENGTH = 100 * KILOBYTE;

interface EntryActionsSheetProps {
  entry: ScrollbackEntry;
  onToggle: (entry: ScrollbackEntry) => void;
  onDismissed: () => void;
}

export const EntryActionsSheet = ({
  entry,
  onToggle,
  onDismissed,
}: EntryActionsSheetProps): ReactElement => {
  const { t } = useTranslation();
  const currentDb = useSessionStatus((status) => status.currentDb);
  const { commandText = "", databaseIndex = currentDb, output } = entry;
  const runAgain = useTerminal((state) => state.runAgain);
  const setDraft = useTerminal((state) => state.setDraft);
  const isRunning = useTerminal((state) => state.isRunning);
  const canRun = useIsConnected() && !isRunning;
  const copyText = useCopyText();
  const shareEntries = useShareEntries();
  const [choice, setChoice] = useState<{ action?: () => unknown }>();
  const chooseAction = (action?: () => unknown) => (): void =>
    setChoice((first) => first ?? { action });

  return (
    <Sheet
      isOpen={!choice}
      onClose={chooseAction()}
      onDismissed={() => {
        onDismissed();
        choice?.action?.();
      }}
      title={t("terminal.actions.title")}
    >
      <CommandText text={commandText} numberOfLines={3} className="-mt-2" />
      <ListGroup>
        {canRun && (
          <ListRow
            icon={RotateCw}
            title={
              databaseIndex === currentDb
                ? t("terminal.actions.runAgain")
                : t("terminal.actions.runInDatabase", { index: currentDb })
            }
            onPress={chooseAction(() => runAgain(commandText))}
          />
        )}
        <ListRow
          icon={Pencil}
          title={t("terminal.actions.edit")}
          onPress={chooseAction(() => setDraft(commandText))}
        />
        <ListRow
          icon={Copy}
          title={t("terminal.actions.copyCommand")}
          onPress={chooseAction(() => copyText(commandText))}
        />
        {output && output.byteCount <= MAX_COPIED_REPLY_LENGTH && (
          <ListRow
            icon={TextQuote}
            title={t("terminal.actions.copyReply")}
            onPress={chooseAction(() => copyText(formatReplyText(output)))}
          />
        )}
        <ListRow
          icon={Share}
          title={t("terminal.actions.share")}
          onPress={chooseAction(() => shareEntries([entry]))}
        />
        {entry.isExpanded && (
          <ListRow
            icon={ChevronUp}
            title={t("terminal.entry.collapse")}
            onPress={chooseAction(() => onToggle(entry))}
          />
        )}
      </ListGroup>
    </Sheet>
  );
};
