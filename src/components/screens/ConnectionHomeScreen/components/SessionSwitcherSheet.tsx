import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { ConnectionTile } from "components/ConnectionTile";
import { Button } from "components/ui/Button";
import { ListGroup } from "components/ui/ListGroup";
import { OptionRow } from "components/ui/ListRow";
import { Sheet, type SheetProps } from "components/ui/Sheet";
import type { HomeTabParams } from "config/routes";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useAppStores } from "hooks/useAppStores";
import { useOpenSession } from "hooks/useOpenSession";
import { useConnection } from "hooks/useSession";

interface SessionSwitcherSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  activeTab: keyof HomeTabParams;
}

export const SessionSwitcherSheet = ({
  isOpen,
  onClose,
  activeTab,
}: SessionSwitcherSheetProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { connections, sessions } = useAppStores();
  const savedConnections = useStore(connections, (state) => state.value);
  const statuses = useStore(sessions, (state) => state.statuses);
  const { id: connectionId } = useConnection();
  const openSession = useOpenSession();
  const followUpAction = useRef<() => void>(undefined);

  const closeAndRun = (action: () => void): void => {
    followUpAction.current = action;
    onClose();
  };
  const runFollowUpAction = (): void => {
    followUpAction.current?.();
    followUpAction.current = undefined;
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={runFollowUpAction}
      title={t("home.sessions.title")}
    >
      <View role="radiogroup" aria-label={t("home.sessions.title")}>
        <ListGroup>
          {savedConnections.map((connection) => (
            <OptionRow
              key={connection.id}
              title={connection.name}
              subtitle={t(
                `common.sessionStates.${statuses[connection.id]?.state ?? "disconnected"}`,
              )}
              leading={<ConnectionTile connection={connection} />}
              isSelected={connection.id === connectionId}
              onPress={() => closeAndRun(() => openSession(connection.id, activeTab))}
            />
          ))}
        </ListGroup>
      </View>
      <Button
        variant="secondary"
        label={t("home.editConnection")}
        onPress={() => closeAndRun(() => navigation.navigate("ConnectionEditor", { connectionId }))}
      />
    </Sheet>
  );
};
