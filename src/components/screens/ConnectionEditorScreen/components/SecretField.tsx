import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useConnectionForm } from "components/screens/ConnectionEditorScreen/hooks/useConnectionForm";
import { IconButton } from "components/ui/IconButton";
import { PasswordField } from "components/ui/PasswordField";

import { FormTextField } from "./FormFields";

interface SecretFieldProps {
  name: "password" | "sshPassword";
  keepsField: "keepsPassword" | "keepsSshPassword";
  placeholder?: string;
}

/** A password. A saved one is never shown: it is kept, replaced by typing, or removed. */
export const SecretField = ({ name, keepsField, placeholder }: SecretFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { control, formState, setValue } = useConnectionForm();
  const [text, isKept] = useWatch({ control, name: [name, keepsField] });

  if (text !== "" || !formState.defaultValues?.[keepsField]) {
    return <FormTextField name={name} component={PasswordField} placeholder={placeholder} />;
  }
  return (
    <FormTextField
      name={name}
      component={PasswordField}
      placeholder={isKept ? t("editor.placeholders.savedSecret") : placeholder}
      hint={isKept ? undefined : t("editor.hints.secretRemoved")}
      trailing={
        <IconButton
          icon={isKept ? Trash : Undo2}
          label={t(isKept ? "editor.removeSaved" : "editor.keepSaved", {
            name: t(`editor.fields.${name}`),
          })}
          onPress={() => setValue(keepsField, !isKept, { shouldDirty: true })}
        />
      }
    />
  );
};
