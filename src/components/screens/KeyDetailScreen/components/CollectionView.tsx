import { FlashList } from "@shopify/flash-list";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import Waves from "lucide-react-native/icons/waves";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";

import { Footer } from "components/layout/Footer";
import { Button } from "components/ui/Button";
import { Text } from "components/ui/Text";
import { PAGE_PADDING } from "config/theme";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useConnection, useIsConnected } from "hooks/useSession";
import { useColors } from "hooks/useTheme";
import type { AnyCollection } from "redis/commands/collection";
import { toElement } from "services/keyEditing/keyElements";
import type { KeyElement } from "services/keyEditing/keyWrites";
import type { OpenKey } from "stores/OpenKey";

import { CardRow } from "./CardRow";
import { CollectionToolbar } from "./CollectionToolbar";
import { ElementSheet } from "./ElementSheet";
import { ElementSummary } from "./ElementSummary";
import { NoticeCard } from "./NoticeCard";
import type { ContentViewProps } from "./contentViewProps";

interface CollectionProps {
  openKey: OpenKey;
  collection: AnyCollection;
}

const NoRows = ({
  collection: { type, cursor },
}: Pick<CollectionProps, "collection">): ReactElement => {
  const { t } = useTranslation();
  if (cursor !== null) {
    return (
      <NoticeCard
        icon={SearchX}
        title={t("keyDetail.noMatchYet")}
        message={t("keyDetail.noMatchYetHint")}
      />
    );
  }
  return (
    <NoticeCard
      icon={type === "stream" ? Waves : SearchX}
      title={t(`keyDetail.types.${type}.empty`)}
      message={t(type === "stream" ? "keyDetail.types.stream.emptyHint" : "keyDetail.noMatchHint")}
    />
  );
};

const PagingFooter = ({ openKey, collection }: CollectionProps): ReactElement => {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const isLoading = useStore(openKey.state, ({ runningLoad }) => runningLoad === "page");
  const { rows, length, cursor, query } = collection;
  const hasMore = cursor !== null;
  const progressText = query.pattern
    ? t(hasMore ? "keyDetail.partialMatchCount" : "keyDetail.matchCount", { count: rows.length })
    : t("keyDetail.loadedCount", { loadedCount: rows.length, length });

  return (
    <View className="items-center gap-3 py-3">
      {rows.length > 0 && (hasMore || query.pattern) && (
        <Text variant="caption" color="secondary" figures="tabular">
          {progressText}
        </Text>
      )}
      {hasMore && (
        <Button
          variant="secondary"
          label={t("keyDetail.loadMore")}
          isLoading={isLoading}
          isDisabled={!isConnected}
          onPress={() => void openKey.loadMore()}
        />
      )}
    </View>
  );
};

const DeletingSummary = ({ element }: { element: KeyElement }): ReactElement => {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ElementSummary element={element} />
      </View>
      <ActivityIndicator aria-label={t("keyDetail.deletion.running")} color={colors.red} />
    </View>
  );
};

interface CollectionViewProps extends CollectionProps, ContentViewProps {
  deletingRow: KeyElement["row"] | undefined;
  onDelete: (element: KeyElement) => void;
}

/** The rows of a hash, list, set, sorted set or stream. */
export const CollectionView = (props: CollectionViewProps): ReactElement => {
  const { openKey, collection, header, notice, deletingRow, onDelete } = props;
  const { type, rows, cursor, query } = collection;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isReadOnly } = useConnection();
  const isConnected = useIsConnected();
  const [shownElement, setShownElement] = useState<KeyElement>();

  // A filter can scan for seconds per page, so only "Load more" continues it.
  const loadMoreOnScroll = (): void => {
    if (cursor !== null && !query.pattern && isConnected && !openKey.state.getState().loadError) {
      void openKey.loadMore();
    }
  };

  return (
    <>
      <FlashList<KeyElement["row"]>
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => {
          const element = toElement(collection, item);
          return (
            <CardRow index={index} rowCount={rows.length} onPress={() => setShownElement(element)}>
              {item === deletingRow ? (
                <DeletingSummary element={element} />
              ) : (
                <ElementSummary element={element} />
              )}
            </CardRow>
          );
        }}
        onEndReached={loadMoreOnScroll}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: PAGE_PADDING }}
        ListHeaderComponent={
          <>
            {header}
            <CollectionToolbar openKey={openKey} type={type} />
          </>
        }
        ListEmptyComponent={<NoRows collection={collection} />}
        ListFooterComponent={<PagingFooter openKey={openKey} collection={collection} />}
      />
      {(!isReadOnly || notice) && (
        <Footer>
          {notice}
          {!isReadOnly && (
            <Button
              icon={Plus}
              label={t(`keyDetail.types.${type}.add`)}
              isDisabled={!isConnected}
              onPress={() => navigation.navigate("KeyEditor", { action: "add", type })}
            />
          )}
        </Footer>
      )}
      {shownElement && (
        <ElementSheet
          element={shownElement}
          onDismissed={() => setShownElement(undefined)}
          onDelete={onDelete}
        />
      )}
    </>
  );
};
