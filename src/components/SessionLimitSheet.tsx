import Unplug from "lucide-react-native/icons/unplug";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ConnectionTile } from "components/ConnectionTile";
import { Icon } from "components/ui/Icon";
import { ListGroup } from "components/ui/ListGroup";
import { ListRow } from "components/ui/ListRow";
import { Sheet } from "components/ui/Sheet";
import { MAX_SESSION_COUNT } from "config/limits";
import { useAppStores } from "hooks/useAppStores";
import { useOpenConnections } from "hooks/useOpenConnections";
import { useOpenSession } from "hooks/useOpenSession";

/** Asks which session to close when opening another would exceed the limit. */
export const SessionLimitSheet = (): ReactElement => {
  const { t } = useTranslation();
  const { sessions } = useAppStores();
  const pendingConnectionId = useStore(sessions, (state) => state.pendingConnectionId);
  const openConnections = useOpenConnections();
  const openSession = useOpenSession();
  const choice = useRef<{ closeId: string; openId: string }>(undefined);

  const chooseSession = (closeId: string): void => {
    if (pendingConnectionId !== undefined) {
      choice.current = { closeId, openId: pendingConnectionId };
    }
    sessions.getState().clearPendingConnection();
  };

  const applyChoice = (): void => {
    if (choice.current) {
      sessions.getState().disconnect(choice.current.closeId);
      openSession(choice.current.openId);
      choice.current = undefined;
    }
  };

  return (
    <Sheet
      isOpen={pendingConnectionId !== undefined}
      onClose={() => sessions.getState().clearPendingConnection()}
      onDismissed={applyChoice}
      title={t("connections.sessionLimit.title")}
      subtitle={t("connections.sessionLimit.message", { limit: MAX_SESSION_COUNT })}
    >
      <ListGroup>
        {openConnections.map(({ connection }) => (
          <ListRow
            key={connection.id}
            title={connection.name}
            leading={<ConnectionTile connection={connection} size="small" />}
            trailing={<Icon icon={Unplug} size={18} color="secondary" />}
            onPress={() => chooseSession(connection.id)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};
