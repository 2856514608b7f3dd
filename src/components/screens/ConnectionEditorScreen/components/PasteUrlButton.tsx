import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  replaceFormValues,
  useConnectionForm,
} from "components/screens/ConnectionEditorScreen/hooks/useConnectionForm";
import { IconButton } from "components/ui/IconButton";
import { useAppStores } from "hooks/useAppStores";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useToast } from "hooks/useToast";
import { applyUrlFields } from "services/editor/expandHostFields";
import { parseConnectionUrl } from "services/editor/parseConnectionUrl";

export const PasteUrlButton = (): ReactElement => {
  const { t } = useTranslation();
  const { adapters, toasts } = useAppStores();
  const form = useConnectionForm();
  const toast = useToast();

  const pasting = useAsyncAction(async () => {
    const result = parseConnectionUrl(await adapters.clipboard.readText());
    if (result && "fields" in result) {
      replaceFormValues(form, applyUrlFields(form.getValues(), result.fields));
      toast.showSuccess(t("editor.urlApplied"));
    } else {
      const message = t(`editor.urlProblems.${result?.problem ?? "noUrl"}`);
      toasts.setState({ toast: { kind: "error", title: t("editor.pasteFailed"), message } });
    }
  }, toast.showError);

  return (
    <IconButton
      icon={ClipboardPaste}
      color="primary"
      label={t("editor.pasteUrl")}
      onPress={pasting.run}
    />
  );
};
