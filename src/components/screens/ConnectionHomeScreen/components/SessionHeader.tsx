import { NavigationContainerRefContext } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Database from "lucide-react-native/icons/database";
import Unplug from "lucide-react-native/icons/unplug";
import { type ReactElement, useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ConnectionTile } from "components/ConnectionTile";
import { BackButton } from "components/layout/ScreenHeader";
import { Chip } from "components/ui/Chip";
import { Icon } from "components/ui/Icon";
import { IconButton } from "components/ui/IconButton";
import { StatusDot } from "components/ui/StatusDot";
import { Text } from "components/ui/Text";
import type { HomeTabParams } from "config/routes";
import { formatLatency } from "helpers/format";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useIsCompactWidth } from "hooks/useIsCompactWidth";
import { useConnection, useSessionStatus, useSessionStores } from "hooks/useSession";

import { DatabaseSheet } from "./DatabaseSheet";
import { SessionSwitcherSheet } from "./SessionSwitcherSheet";

const SessionSummary = ({ onPress }: { onPress: () => void }): ReactElement => {
  const { t } = useTranslation();
  const connection = useConnection();
  const isCompactWidth = useIsCompactWidth();
  const { state, latencyMs } = useSessionStatus((status) => status);
  const stateText = t(`common.sessionStates.${state}`);
  const statusText =
    state === "connected"
      ? `${connection.isReadOnly ? t("common.readOnly") : stateText} · ${formatLatency(latencyMs ?? 0)}`
      : stateText;

  return (
    <Pressable
      role="button"
      aria-label={t("home.sessions.open", { name: connection.name, status: statusText })}
      onPress={onPress}
      className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-60"
    >
      {isCompactWidth ? (
        <View className={`-mr-1 h-9 w-1.5 rounded-full bg-${connection.color}-solid`} />
      ) : (
        <ConnectionTile connection={connection} size="small" />
      )}
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text variant="bodyStrong" numberOfLines={1} className="shrink">
            {connection.name}
          </Text>
          <Icon icon={ChevronDown} size={16} color="secondary" />
        </View>
        <View className="flex-row items-center gap-1.5">
          <StatusDot state={state} />
          <Text
            variant="caption"
            color="secondary"
            figures="tabular"
            numberOfLines={1}
            className="shrink"
          >
            {statusText}
          </Text>
        </View>
      </View>
    </Pressable>
  );
};

export const SessionHeader = ({ activeTab }: { activeTab: keyof HomeTabParams }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // The container reaches the innermost stack, so that Back closes an open key first.
  const container = useContext(NavigationContainerRefContext);
  const isCompactWidth = useIsCompactWidth();
  const { session } = useSessionStores();
  const { state, currentDb } = useSessionStatus((status) => status);
  const [openSheet, setOpenSheet] = useState<"sessions" | "databases">();
  const closeSheet = (): void => setOpenSheet(undefined);

  const disconnectSession = (): void => {
    session.disconnect();
    navigation.popTo("Connections");
  };

  return (
    <View className="min-h-14 flex-row items-center px-1.5 py-1">
      <BackButton onPress={() => container?.goBack()} />
      <SessionSummary onPress={() => setOpenSheet("sessions")} />
      <Chip
        icon={isCompactWidth ? undefined : Database}
        label={t("common.database", { index: currentDb })}
        accessibleName={t("home.databases.open", { index: currentDb })}
        isDisabled={state !== "connected"}
        onPress={() => setOpenSheet("databases")}
        className="ml-1"
      />
      <IconButton icon={Unplug} label={t("home.disconnect")} onPress={disconnectSession} />
      <SessionSwitcherSheet
        isOpen={openSheet === "sessions"}
        onClose={closeSheet}
        activeTab={activeTab}
      />
      <DatabaseSheet isOpen={openSheet === "databases"} onClose={closeSheet} />
    </View>
  );
};
