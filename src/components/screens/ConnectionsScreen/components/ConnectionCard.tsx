import Eye from "lucide-react-native/icons/eye";
import Lock from "lucide-react-native/icons/lock";
import Route from "lucide-react-native/icons/route";
import moment from "moment";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";

import { ConnectionTile } from "components/ConnectionTile";
import { useConnectionMenuActions } from "components/screens/ConnectionsScreen/hooks/useConnectionMenuActions";
import { Badge } from "components/ui/Badge";
import { StatusDot } from "components/ui/StatusDot";
import { Text } from "components/ui/Text";
import { formatAddress } from "helpers/format";
import { useAppStores } from "hooks/useAppStores";
import { useOpenSession } from "hooks/useOpenSession";
import { useAppColorScheme } from "hooks/useTheme";
import type { Connection } from "services/connections/connection";

/** Below the 400 ms after which Android opens its menu, so that the release is never also a tap. */
const LONG_PRESS_DELAY_MS = 300;

const CardContent = ({ connection }: { connection: Connection }): ReactElement => {
  const { t } = useTranslation();
  const status = useStore(useAppStores().sessions, ({ statuses }) => statuses[connection.id]);
  const state = status?.state ?? "disconnected";
  // A session that was closed in this run says so; an unopened one says when it was last used.
  const statusText =
    !status && connection.lastConnectedAt !== undefined
      ? moment(connection.lastConnectedAt).fromNow()
      : t(`common.sessionStates.${state}`);

  return (
    <>
      <View className="flex-row items-center gap-3">
        <ConnectionTile connection={connection} size="large" />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong" numberOfLines={1}>
            {connection.name}
          </Text>
          <Text variant="dataSmall" color="secondary" numberOfLines={1} ellipsizeMode="middle">
            {formatAddress(connection.host, connection.port)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Badge label={t("common.database", { index: status?.currentDb ?? connection.dbIndex })} />
        {connection.tlsEnabled && <Badge icon={Lock} label={t("connections.tls")} />}
        {connection.sshEnabled && <Badge icon={Route} label={t("connections.ssh")} />}
        {connection.isReadOnly && <Badge icon={Eye} tone="blue" label={t("common.readOnly")} />}
        <View className="ml-auto flex-row items-center gap-1.5">
          <StatusDot state={state} />
          <Text variant="caption" color="secondary">
            {statusText}
          </Text>
        </View>
      </View>
    </>
  );
};

export const ConnectionCard = ({ connection }: { connection: Connection }): ReactElement => {
  const { t } = useTranslation();
  const { ContextMenu } = useAppStores().adapters;
  const colorScheme = useAppColorScheme();
  const actions = useConnectionMenuActions(connection);
  const openSession = useOpenSession();

  return (
    <View className="px-page pb-3">
      <ContextMenu
        actions={actions}
        colorScheme={colorScheme}
        renderTrigger={(onLongPress) => (
          <Pressable
            role="button"
            accessibilityHint={t("connections.cardHint")}
            accessibilityActions={actions.map(({ title }) => ({ name: title, label: title }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ title }) => title === nativeEvent.actionName)?.onSelect()
            }
            onPress={() => openSession(connection.id)}
            onLongPress={onLongPress}
            delayLongPress={LONG_PRESS_DELAY_MS}
            className="gap-3 rounded-card bg-card p-4 active:opacity-70"
          >
            <CardContent connection={connection} />
          </Pressable>
        )}
      />
    </View>
  );
};
