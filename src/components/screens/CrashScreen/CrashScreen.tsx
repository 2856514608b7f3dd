import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SafeArea } from "components/layout/Screen";
import { Button } from "components/ui/Button";
import { EmptyState } from "components/ui/EmptyState";
import { RestartContext, useRequiredContext } from "providers/contexts";

export const CrashScreen = (): ReactElement => {
  const { t } = useTranslation();
  const restartApp = useRequiredContext(RestartContext);
  return (
    <SafeArea>
      <EmptyState
        icon={TriangleAlert}
        tone="red"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
      >
        <Button label={t("common.crash.restart")} onPress={restartApp} />
      </EmptyState>
    </SafeArea>
  );
};
