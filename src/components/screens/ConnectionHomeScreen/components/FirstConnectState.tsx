import Unplug from "lucide-react-native/icons/unplug";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Footer } from "components/layout/Footer";
import { Button } from "components/ui/Button";
import { EmptyState, ErrorState } from "components/ui/EmptyState";
import { SkeletonRows } from "components/ui/SkeletonRows";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useConnection, useReconnect, useSessionStatus } from "hooks/useSession";

/** What Connection home shows until its session has connected for the first time. */
export const FirstConnectState = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: connectionId } = useConnection();
  const { state, error } = useSessionStatus((status) => status);
  const reconnect = useReconnect();

  if (state === "connecting") {
    return (
      <View className="flex-1 gap-3 px-page">
        <View className="h-12 rounded-input bg-card" />
        <SkeletonRows rowCount={10} />
      </View>
    );
  }
  return (
    <>
      {error ? (
        <ErrorState error={error} />
      ) : (
        <EmptyState
          icon={Unplug}
          tone="gray"
          title={t("common.sessionStates.disconnected")}
          message={t("home.disconnectedMessage")}
        />
      )}
      <Footer>
        <Button label={t(error ? "common.retry" : "home.reconnect")} onPress={reconnect} />
        <Button
          variant="secondary"
          label={t("home.editConnection")}
          onPress={() => navigation.navigate("ConnectionEditor", { connectionId })}
        />
      </Footer>
    </>
  );
};
