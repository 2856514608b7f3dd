import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "components/ui/Banner";
import { ListGroup } from "components/ui/ListGroup";
import { ListRow } from "components/ui/ListRow";
import { useAppStores } from "hooks/useAppStores";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useConfirm } from "hooks/useConfirm";
import { describeError } from "i18n/describeError";
import { RestartContext, useRequiredContext } from "providers/contexts";
import { deleteAllData } from "stores/deleteAllData";

export const DeleteAllDataSection = (): ReactElement => {
  const { t } = useTranslation();
  const stores = useAppStores();
  const confirm = useConfirm();
  const restartApp = useRequiredContext(RestartContext);

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t("settings.deleteAll.title"),
      message: t("settings.deleteAll.message"),
      confirmLabel: t("settings.deleteAll.confirm"),
    });
    if (isConfirmed) {
      await deleteAllData(stores);
      restartApp();
    }
  });

  return (
    <>
      {deletion.error && (
        <Banner
          tone="red"
          title={t("settings.deleteAll.failed")}
          message={t("settings.deleteAll.failedMessage", {
            cause: describeError(deletion.error).title,
          })}
        />
      )}
      <ListGroup>
        <ListRow
          icon={Trash}
          color="red"
          title={t("settings.deleteAll.action")}
          onPress={deletion.run}
        />
      </ListGroup>
    </>
  );
};
