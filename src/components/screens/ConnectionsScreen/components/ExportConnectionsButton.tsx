import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "components/ui/IconButton";
import { useAppStores } from "hooks/useAppStores";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useToast } from "hooks/useToast";
import { createConnectionsExport } from "services/connections/createConnectionsExport";

export const ExportConnectionsButton = (): ReactElement => {
  const { t } = useTranslation();
  const { adapters, connections } = useAppStores();
  const sharing = useAsyncAction(() => {
    const file = createConnectionsExport(connections.getState().value, new Date());
    return adapters.fileSharing.shareFile(file);
  }, useToast().showError);

  return <IconButton icon={Share} label={t("settings.exportConnections")} onPress={sharing.run} />;
};
