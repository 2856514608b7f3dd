import KeyRound from "lucide-react-native/icons/key-round";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  replaceFormValues,
  useConnectionForm,
} from "components/screens/ConnectionEditorScreen/hooks/useConnectionForm";
import { Chip } from "components/ui/Chip";
import { IconTile } from "components/ui/Icon";
import { PasswordField } from "components/ui/PasswordField";
import { Text } from "components/ui/Text";
import type { ConnectionSettings } from "services/connections/connection";

import { FormTextField } from "./FormFields";
import { PemField } from "./PemField";

const FIELD_NAMES = {
  ssh: { keyField: "sshPrivateKey", passphraseField: "sshPassphrase", keepsField: "keepsSshKey" },
  tls: { keyField: "tlsClientKey", passphraseField: "tlsPassphrase", keepsField: "keepsTlsKey" },
} as const;

interface PrivateKeyFieldsProps {
  kind: keyof typeof FIELD_NAMES;
  savedKey?: ConnectionSettings["sshKey"];
}

/** The description of the saved key, or the fields for a new key and its passphrase. */
export const PrivateKeyFields = ({ kind, savedKey }: PrivateKeyFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const form = useConnectionForm();
  const { keyField, passphraseField, keepsField } = FIELD_NAMES[kind];
  const isKept = useWatch({ control: form.control, name: keepsField });
  const name = t(`editor.fields.${keyField}`);

  const setIsKept = (shouldKeep: boolean): void =>
    replaceFormValues(form, {
      ...form.getValues(),
      [keepsField]: shouldKeep,
      [keyField]: "",
      [passphraseField]: "",
    });

  if (isKept) {
    return (
      <View className="gap-2 rounded-card bg-card px-4 py-3">
        <View className="flex-row items-center gap-3">
          <IconTile icon={KeyRound} tone="green" />
          <View className="flex-1">
            <Text variant="bodyStrong">{savedKey?.keyType ?? name}</Text>
            <Text variant="small" color="secondary">
              {t("editor.savedKey")}
            </Text>
          </View>
          <Chip
            tone="violet"
            label={t("editor.replace")}
            accessibleName={t("editor.replaceKey", { name })}
            onPress={() => setIsKept(false)}
          />
        </View>
        {savedKey && (
          <Text variant="dataSmall" color="secondary" selectable>
            {savedKey.fingerprint}
          </Text>
        )}
      </View>
    );
  }
  return (
    <>
      <PemField name={keyField} />
      <FormTextField
        name={passphraseField}
        component={PasswordField}
        placeholder={t("editor.placeholders.passphrase")}
        hint={t("editor.hints.passphrase")}
      />
      {form.formState.defaultValues?.[keepsField] && (
        <Chip
          icon={Undo2}
          className="self-start"
          label={t("editor.keepSavedKey")}
          onPress={() => setIsKept(true)}
        />
      )}
    </>
  );
};
