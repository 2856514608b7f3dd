import { useTranslation } from "react-i18next";

import { useAppNavigation } from "hooks/useAppNavigation";
import { useAppStores } from "hooks/useAppStores";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useConfirm } from "hooks/useConfirm";
import { useSessionStores } from "hooks/useSession";
import { type MessageTemplate, isSavedAsTemplate } from "services/pubSub/templates";

/** Returns a function that fills the publish panel. It asks before it replaces a typed payload. */
export const useApplyTemplate = (): ((template: MessageTemplate) => void) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { templates } = useAppStores();
  const { pubSub } = useSessionStores();

  const hasUnsentPayload = (): boolean => {
    const { publishDraft, publishStatus } = pubSub.getState();
    return (
      publishDraft.payload !== "" &&
      publishStatus.kind !== "published" &&
      !isSavedAsTemplate(publishDraft, templates.getState().value)
    );
  };

  const confirmReplace = (): Promise<boolean> =>
    confirm({
      title: t("pubSub.templates.confirmReplace.title"),
      message: t("pubSub.templates.confirmReplace.message"),
      confirmLabel: t("pubSub.templates.confirmReplace.confirm"),
    });

  return useAsyncAction(async ({ channel, payload }: MessageTemplate) => {
    if (!hasUnsentPayload() || (await confirmReplace())) {
      pubSub.getState().editPublishDraft({ channel, payload });
      navigation.popTo("Home");
    }
  }).run;
};
