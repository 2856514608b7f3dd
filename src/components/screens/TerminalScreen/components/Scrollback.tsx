import { FlashList } from "@shopify/flash-list";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { useFollowOutput } from "components/screens/TerminalScreen/hooks/useFollowOutput";
import { useTerminal } from "components/screens/TerminalScreen/hooks/useTerminal";
import { type ScrollbackRow, getEntryRows } from "components/screens/TerminalScreen/scrollbackRows";
import { IconButton } from "components/ui/IconButton";
import type { ScrollbackEntry } from "services/terminal/scrollback";

import { EntryActionsSheet } from "./EntryActionsSheet";
import { EntryRow } from "./EntryRow";

/** An expanded reply with more segments than this overflows any phone's screen. */
const SCREEN_SEGMENT_COUNT = 40;

const getRowKey = ({ entry, startIndex }: ScrollbackRow): string => `${entry.id}:${startIndex}`;

export const Scrollback = (): ReactElement => {
  const { t } = useTranslation();
  const entries = useTerminal((state) => state.entries);
  const setExpanded = useTerminal((state) => state.setExpanded);
  const rows = useMemo(() => entries.flatMap(getEntryRows), [entries]);
  const [selectedEntry, setSelectedEntry] = useState<ScrollbackEntry>();
  const { listRef, isAtEnd, scrollToEnd, leaveEnd, handleScroll, handleLayout } =
    useFollowOutput<ScrollbackRow>(entries.at(-1));

  const collapsedEntryId = useRef<number>(undefined);
  const toggleEntry = useCallback(
    ({ id, isExpanded, output }: ScrollbackEntry) => {
      collapsedEntryId.current = isExpanded ? id : undefined;
      setExpanded(id, !isExpanded);
      if (!isExpanded && (output?.segmentCount ?? 0) > SCREEN_SEGMENT_COUNT) {
        leaveEnd();
      }
    },
    [leaveEnd, setExpanded],
  );

  // Collapsing removes the rows on screen, so the list returns to the start of their entry.
  useEffect(() => {
    if (collapsedEntryId.current !== undefined) {
      const index = rows.findIndex(({ entry }) => entry.id === collapsedEntryId.current);
      collapsedEntryId.current = undefined;
      void listRef.current?.scrollToIndex({ index });
    }
  }, [listRef, rows]);

  return (
    <View className="-mb-px mt-1 flex-1 border-t border-divider" onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={({ startIndex }) => (startIndex === 0 ? "command" : "continuation")}
        renderItem={({ item }) => (
          <EntryRow {...item} onSelect={setSelectedEntry} onToggle={toggleEntry} />
        )}
        keyboardShouldPersistTaps="handled"
        // The tab bar is hidden while the keyboard is open, and Return does not close it.
        onScrollBeginDrag={() => Keyboard.dismiss()}
        onLoad={scrollToEnd}
        onScroll={handleScroll}
      />
      {!isAtEnd && (
        <View className="absolute bottom-1 right-4">
          <IconButton
            variant="selected"
            icon={ArrowDownToLine}
            label={t("terminal.entry.latest")}
            onPress={scrollToEnd}
          />
        </View>
      )}
      {selectedEntry && (
        <EntryActionsSheet
          entry={selectedEntry}
          onToggle={toggleEntry}
          onDismissed={() => setSelectedEntry(undefined)}
        />
      )}
    </View>
  );
};
