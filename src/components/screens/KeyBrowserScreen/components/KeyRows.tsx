import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { RefreshControl } from "react-native";

import {
  useKeyBrowser,
  useKeyBrowserState,
} from "components/screens/KeyBrowserScreen/hooks/useKeyBrowser";
import { useIsConnected } from "hooks/useSession";
import { useColors } from "hooks/useTheme";
import type { KeyListRow } from "services/keys/KeyList";

import { GroupRow } from "./GroupRow";
import { KeyRow } from "./KeyRow";

/** A new key is added at the top, where it must come into view. */
const KEEP_SCROLL_OFFSET = { disabled: true };

const renderRow: ListRenderItem<KeyListRow> = ({ item }) =>
  item.kind === "group" ? (
    <GroupRow row={item} />
  ) : (
    <KeyRow name={item.name} depth={item.depth} summary={item.summary} />
  );

const getRowKey = (row: KeyListRow): string => `${row.kind} ${row.name}`;
const getRowKind = (row: KeyListRow): string => row.kind;

/** `footer` follows the last loaded key. */
export const KeyRows = ({ footer }: { footer: ReactElement | null }): ReactElement => {
  const colors = useColors();
  const isConnected = useIsConnected();
  const state = useKeyBrowserState("rows", "hasMoreRows", "isGrouped", "showMoreRows", "refresh");
  const isRefreshing = useKeyBrowser(({ activity }) => activity === "refreshing");

  return (
    <FlashList
      // The two views have unrelated scroll offsets, so each starts at the top.
      key={String(state.isGrouped)}
      data={state.rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowKind}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={state.showMoreRows}
      onEndReachedThreshold={2}
      ListFooterComponent={state.hasMoreRows ? null : footer}
      refreshControl={
        <RefreshControl
          enabled={isConnected}
          refreshing={isRefreshing}
          onRefresh={() => void state.refresh()}
          tintColor={colors.secondary}
          colors={[colors.violet]}
          progressBackgroundColor={colors.card}
        />
      }
    />
  );
};
