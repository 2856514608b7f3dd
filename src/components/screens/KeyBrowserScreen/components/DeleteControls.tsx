import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Footer } from "components/layout/Footer";
import {
  useBulkDelete,
  useKeyBrowserState,
} from "components/screens/KeyBrowserScreen/hooks/useKeyBrowser";
import { Button } from "components/ui/Button";
import { Chip } from "components/ui/Chip";
import { useIsConnected } from "hooks/useSession";

import { ProgressLine, getScanPercent } from "./ProgressLine";

const DeleteButton = (): ReactElement => {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { prepareSelected } = useBulkDelete();
  const { selectedNames, prepareDeleteMatching } = useKeyBrowserState(
    "selectedNames",
    "prepareDeleteMatching",
  );

  return selectedNames?.size ? (
    <Button
      variant="danger"
      icon={Trash}
      label={t("keyBrowser.selection.delete")}
      isDisabled={!isConnected}
      onPress={() => prepareSelected([...selectedNames])}
    />
  ) : (
    <Button
      variant="dangerSecondary"
      icon={Trash}
      label={t("keyBrowser.selection.deleteMatching")}
      isDisabled={!isConnected}
      onPress={() => void prepareDeleteMatching()}
    />
  );
};

/** The delete action of selection mode, or the progress of the count or deletion that it started. */
export const DeleteControls = (): ReactElement => {
  const { t } = useTranslation();
  const { operation, cancel, stop } = useBulkDelete();

  if (operation?.phase === "counting") {
    return (
      <Footer>
        <ProgressLine
          title={t("keyBrowser.bulkDelete.counting")}
          detail={t("keyBrowser.keyCount", { count: operation.keyCount })}
          percent={getScanPercent(operation.progress)}
          tone="violet"
        >
          <Chip label={t("keyBrowser.stop")} onPress={cancel} />
        </ProgressLine>
      </Footer>
    );
  }
  if (operation?.phase === "deleting") {
    const count = operation.plan.names.length;
    const doneCount = count - operation.result.remainingCount;
    return (
      <Footer>
        <ProgressLine
          title={t(`keyBrowser.bulkDelete.${operation.isStopping ? "stopping" : "deleting"}`)}
          detail={t("keyBrowser.bulkDelete.progress", { doneCount, count })}
          percent={(100 * doneCount) / count}
          tone="red"
        >
          <Chip label={t("keyBrowser.stop")} isDisabled={operation.isStopping} onPress={stop} />
        </ProgressLine>
      </Footer>
    );
  }
  return (
    <Footer>
      <DeleteButton />
    </Footer>
  );
};
