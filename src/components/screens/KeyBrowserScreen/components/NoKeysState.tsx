import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import Trash from "lucide-react-native/icons/trash";
import Unplug from "lucide-react-native/icons/unplug";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  useBulkDelete,
  useKeyBrowser,
  useKeyBrowserState,
} from "components/screens/KeyBrowserScreen/hooks/useKeyBrowser";
import { Button } from "components/ui/Button";
import { EmptyState, ErrorState } from "components/ui/EmptyState";
import { SkeletonRows } from "components/ui/SkeletonRows";
import { getKeyTypeAppearance } from "components/ui/keyTypeAppearance";
import { hasErrorCode } from "helpers/AppError";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useConnection, useIsConnected, useSessionStatus } from "hooks/useSession";
import { DEFAULT_PATTERN, selectIsFiltered, selectWiderPattern } from "stores/keyBrowserStore";

const NoMatchState = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isReadOnly } = useConnection();
  const index = useSessionStatus((status) => status.currentDb);
  const state = useKeyBrowserState("pattern", "typeFilter", "setPattern", "setTypeFilter");
  const { pattern, typeFilter, setPattern, setTypeFilter } = state;
  const redirection = useKeyBrowser(({ progress }) => progress.redirection);
  const title = t("keyBrowser.empty.title");

  if (!selectIsFiltered(state)) {
    return (
      <EmptyState icon={SearchX} title={title} message={t("keyBrowser.empty.database", { index })}>
        {!isReadOnly && (
          <Button
            label={t("keyBrowser.empty.create")}
            onPress={() => navigation.navigate("NewKey")}
          />
        )}
      </EmptyState>
    );
  }

  const widerPattern = selectWiderPattern(state);
  const type = typeFilter && getKeyTypeAppearance(typeFilter).label;
  const message = type
    ? t("keyBrowser.empty.patternAndType", { index, pattern, type })
    : t("keyBrowser.empty.pattern", { index, pattern });

  return (
    <EmptyState
      icon={SearchX}
      title={title}
      message={
        redirection
          ? t("keyBrowser.empty.otherNode", { address: String(redirection.details.address) })
          : message
      }
    >
      {widerPattern !== undefined && (
        <Button
          label={t("keyBrowser.empty.searchFor", { pattern: widerPattern })}
          onPress={() => void setPattern(widerPattern)}
        />
      )}
      <Button
        variant="secondary"
        label={t("keyBrowser.empty.showAll")}
        onPress={() => {
          void setPattern(DEFAULT_PATTERN);
          void setTypeFilter(undefined);
        }}
      />
    </EmptyState>
  );
};

const LoadErrorState = ({ error }: { error: Error }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refresh = useKeyBrowser((state) => state.refresh);
  const isBusy = hasErrorCode(error, "busy");
  const retryButton = (
    <Button
      variant={isBusy ? "secondary" : "primary"}
      label={t("common.retry")}
      onPress={() => void refresh()}
    />
  );

  if (hasErrorCode(error, "noPermission")) {
    return (
      <EmptyState
        icon={LockKeyhole}
        tone="amber"
        title={t("keyBrowser.empty.deniedTitle")}
        message={t("keyBrowser.empty.deniedMessage")}
      >
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <ErrorState error={error}>
      {isBusy && (
        <Button
          label={t("keyBrowser.openTerminal")}
          onPress={() => navigation.navigate("Terminal")}
        />
      )}
      {retryButton}
    </ErrorState>
  );
};

/** Takes the place of the list while it has no rows, and says why. */
export const NoKeysState = (): ReactElement => {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const index = useSessionStatus((status) => status.currentDb);
  const { activity, error } = useKeyBrowserState("activity", "error");
  const isComplete = useKeyBrowser((state) => state.progress.isComplete);
  const { operation } = useBulkDelete();
  const hasStarted = useKeyBrowser((state) => state.progress.examinedKeyCount > 0);

  if (operation?.phase === "deleting") {
    return (
      <EmptyState
        icon={Trash}
        tone="red"
        title={t("keyBrowser.empty.deletingTitle")}
        message={t("keyBrowser.empty.deletingMessage")}
      />
    );
  }
  if (isComplete) {
    return <NoMatchState />;
  }
  if (!isConnected) {
    return (
      <EmptyState
        icon={Unplug}
        tone="gray"
        title={t("keyBrowser.empty.offlineTitle")}
        message={t("keyBrowser.empty.offlineMessage")}
      />
    );
  }
  if (error) {
    return <LoadErrorState error={error} />;
  }
  if (activity === "idle" && hasStarted) {
    return (
      <EmptyState
        icon={Search}
        title={t("keyBrowser.empty.unfinishedTitle")}
        message={t("keyBrowser.empty.unfinishedMessage", { index })}
      />
    );
  }
  return (
    <View className="flex-1 px-page">
      <SkeletonRows rowCount={12} />
    </View>
  );
};
