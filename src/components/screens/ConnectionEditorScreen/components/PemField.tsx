import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useConnectionForm } from "components/screens/ConnectionEditorScreen/hooks/useConnectionForm";
import { IconButton } from "components/ui/IconButton";
import { useAppStores } from "hooks/useAppStores";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useToast } from "hooks/useToast";

import { FormTextField } from "./FormFields";

interface PemFieldProps {
  name: "tlsCaBundle" | "tlsClientCertificate" | "tlsClientKey" | "sshPrivateKey";
  placeholder: string;
  hint?: string;
}

/** A certificate or key as text, with a button that pastes it or clears it. */
export const PemField = ({ name, ...props }: PemFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { clipboard } = useAppStores().adapters;
  const { control, setValue, clearErrors } = useConnectionForm();
  const isEmpty = useWatch({ control, name }) === "";

  const replaceText = (text: string): void => {
    setValue(name, text, { shouldDirty: true });
    clearErrors(name);
  };
  const pasting = useAsyncAction(
    async () => replaceText(await clipboard.readText()),
    useToast().showError,
  );

  return (
    <FormTextField
      name={name}
      multiline
      trailing={
        <View className="self-start">
          <IconButton
            icon={isEmpty ? ClipboardPaste : X}
            label={t(isEmpty ? "editor.pasteInto" : "editor.clearField", {
              name: t(`editor.fields.${name}`),
            })}
            onPress={isEmpty ? pasting.run : () => replaceText("")}
          />
        </View>
      }
      {...props}
    />
  );
};
