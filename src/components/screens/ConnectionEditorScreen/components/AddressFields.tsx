import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  replaceFormValues,
  useConnectionForm,
} from "components/screens/ConnectionEditorScreen/hooks/useConnectionForm";
import { expandHostFields } from "services/editor/expandHostFields";
import { isPaste } from "services/editor/isPaste";

import { FormTextField } from "./FormFields";

interface AddressFieldsProps {
  hostField: "host" | "sshHost";
  portField: "port" | "sshPort";
}

/** A host and a port. A URL or `host:port` is split when it is pasted, or when typing ends. */
export const AddressFields = ({ hostField, portField }: AddressFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const form = useConnectionForm();

  const expandHost = (): void => {
    replaceFormValues(form, expandHostFields(form.getValues()));
    if (form.getValues(hostField) !== "") {
      void form.trigger(hostField);
    }
  };

  const changeHost = (text: string): void => {
    const isPasted = isPaste(form.getValues(hostField), text);
    const shouldValidate = form.getFieldState(hostField).invalid;
    form.setValue(hostField, text, { shouldDirty: true, shouldValidate });
    if (isPasted) {
      expandHost();
    }
  };

  return (
    <View className="flex-row gap-2">
      <FormTextField
        name={hostField}
        className="flex-1"
        inputMode="url"
        placeholder={t(`editor.placeholders.${hostField}`)}
        onChangeText={changeHost}
        onBlur={expandHost}
      />
      <FormTextField name={portField} className="w-[30%]" inputMode="numeric" />
    </View>
  );
};
