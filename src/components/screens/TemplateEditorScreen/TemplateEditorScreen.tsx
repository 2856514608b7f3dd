import { zodResolver } from "@hookform/resolvers/zod";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "components/layout/FormScreen";
import { ScreenHeader } from "components/layout/ScreenHeader";
import { ErrorBanner } from "components/ui/Banner";
import { Button } from "components/ui/Button";
import { IconButton } from "components/ui/IconButton";
import { useAppNavigation, useRouteParams } from "hooks/useAppNavigation";
import { useAppStores } from "hooks/useAppStores";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useConfirm } from "hooks/useConfirm";
import { useToast } from "hooks/useToast";
import { useUnsavedChangesGuard } from "hooks/useUnsavedChangesGuard";
import { type MessageTemplate, templateFieldsSchema } from "services/pubSub/templates";

import { TemplateForm } from "./components/TemplateForm";

export const TemplateEditorScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = useRouteParams("TemplateEditor");
  const { templates } = useAppStores();
  const confirm = useConfirm();
  const toast = useToast();
  // Read once, so that the screen does not change while it closes after a delete.
  const [template] = useState(() =>
    templates.getState().value.find(({ id }) => id === params?.templateId),
  );
  const { name = "", channel = "", payload = "" } = { ...params, ...template };
  const form = useForm({
    resolver: zodResolver(templateFieldsSchema),
    defaultValues: { name, channel, payload },
  });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const leaveWithToast = (title: string): void => {
    toast.showSuccess(title);
    allowLeaving();
    navigation.goBack();
  };

  const saving = useAsyncAction(() =>
    form.handleSubmit(async (fields) => {
      await templates.saveTemplate(fields, template);
      leaveWithToast(t("pubSub.templateEditor.saved"));
    })(),
  );

  const deletion = useAsyncAction(async (target: MessageTemplate) => {
    const isConfirmed = await confirm({
      title: t("pubSub.templateEditor.confirmDelete.title", { name: target.name }),
      message: t("pubSub.templateEditor.confirmDelete.message"),
      confirmLabel: t("common.delete"),
    });
    if (isConfirmed) {
      await templates.deleteTemplate(target.id);
      leaveWithToast(t("pubSub.templateEditor.deleted"));
    }
  }, toast.showError);

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={t(`pubSub.templateEditor.${template ? "editTitle" : "createTitle"}`)}
          action={
            template && (
              <IconButton
                icon={Trash2}
                color="red"
                label={t("pubSub.templateEditor.delete")}
                onPress={() => deletion.run(template)}
              />
            )
          }
        />
      }
      footer={
        <>
          <ErrorBanner error={saving.error} />
          <Button
            label={t("common.save")}
            isLoading={saving.isRunning}
            // A saved form takes no second tap while the screen closes.
            isDisabled={form.formState.isSubmitSuccessful}
            onPress={saving.run}
          />
        </>
      }
    >
      <TemplateForm form={form} />
    </FormScreen>
  );
};
