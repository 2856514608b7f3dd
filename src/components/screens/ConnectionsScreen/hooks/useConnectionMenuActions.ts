import { useTranslation } from "react-i18next";

import type { ContextMenuAction } from "adapters/DeviceAdapters";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useAppStores } from "hooks/useAppStores";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useConfirm } from "hooks/useConfirm";
import { useToast } from "hooks/useToast";
import type { Connection } from "services/connections/connection";

export const useConnectionMenuActions = (connection: Connection): ContextMenuAction[] => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { duplicateConnection, deleteConnection } = useAppStores();
  const confirm = useConfirm();
  const toast = useToast();

  const duplication = useAsyncAction(async () => {
    await duplicateConnection(connection);
    toast.showSuccess(t("connections.duplicated"));
  }, toast.showError);

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t("connections.confirmDelete.title", { name: connection.name }),
      message: t("connections.confirmDelete.message"),
      confirmLabel: t("common.delete"),
    });
    if (isConfirmed) {
      await deleteConnection(connection.id);
      toast.showSuccess(t("connections.deleted"));
    }
  }, toast.showError);

  return [
    {
      title: t("common.edit"),
      onSelect: () => navigation.navigate("ConnectionEditor", { connectionId: connection.id }),
    },
    { title: t("connections.duplicate"), onSelect: () => duplication.run() },
    { title: t("common.delete"), isDestructive: true, onSelect: () => deletion.run() },
  ];
};
