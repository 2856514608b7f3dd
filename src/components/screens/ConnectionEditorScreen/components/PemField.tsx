import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import FileText from "lucide-react-native/icons/file-text";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useConnectionForm } from "components/screens/ConnectionEditorScreen/hooks/useConnectionForm";
import { Icon } from "components/ui/Icon";
import { IconButton } from "components/ui/IconButton";
import { useAppStores } from "hooks/useAppStores";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useToast } from "hooks/useToast";
import { isPaste } from "services/editor/isPaste";

import { FormTextField } from "./FormFields";

const CERTIFICATE = { kind: "certificate", endLine: /-----END CERTIFICATE-----/g } as const;
const PRIVATE_KEY = { kind: "privateKey", endLine: /-----END [A-Z ]*PRIVATE KEY-----/g } as const;

const FIELD_CONTENTS = {
  tlsCaBundle: CERTIFICATE,
  tlsClientCertificate: CERTIFICATE,
  tlsClientKey: PRIVATE_KEY,
  sshPrivateKey: PRIVATE_KEY,
};

interface PemFieldProps {
  name: keyof typeof FIELD_CONTENTS;
  hint?: string;
}

/**
 * Takes a certificate or a key. Complete PEM text is replaced by a summary, so that a key does not
 * stay on screen. Any other text stays visible, so that the user can see what is wrong with it.
 */
export const PemField = ({ name, hint }: PemFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { clipboard } = useAppStores().adapters;
  const { control, setValue, clearErrors } = useConnectionForm();
  const text = useWatch({ control, name });
  const { kind, endLine } = FIELD_CONTENTS[name];
  const blockCount = text.match(endLine)?.length ?? 0;
  const isEmpty = text === "";

  const replaceText = (newText: string): void => {
    setValue(name, newText, { shouldDirty: true });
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
      hint={hint}
      placeholder={t(`editor.placeholders.${kind}`)}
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
      {...(blockCount > 0 && {
        value: "",
        // A stray keystroke must not replace the hidden text.
        onChangeText: (newText: string) => isPaste("", newText) && replaceText(newText),
        placeholder: t(`editor.pasted.${kind}`, { count: blockCount }),
        leading: (
          <View className="self-start pt-3.5">
            <Icon icon={FileText} size={16} color="violet" />
          </View>
        ),
      })}
    />
  );
};
