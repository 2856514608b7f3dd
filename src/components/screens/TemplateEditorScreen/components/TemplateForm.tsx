import type { ReactElement } from "react";
import { type Control, type UseFormReturn, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField, type TextFieldProps } from "components/ui/TextField";
import { MAX_TEMPLATE_NAME_LENGTH, type TemplateFields } from "services/pubSub/templates";

interface TemplateFieldProps extends TextFieldProps {
  control: Control<TemplateFields>;
  name: keyof TemplateFields;
  /** Shown while the field is invalid. */
  error?: string;
}

const TemplateField = ({ control, name, error, ...props }: TemplateFieldProps): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? error : undefined}
    />
  );
};

export const TemplateForm = ({ form }: { form: UseFormReturn<TemplateFields> }): ReactElement => {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  return (
    <>
      <TemplateField
        control={control}
        name="name"
        font="text"
        label={t("pubSub.templateEditor.name")}
        placeholder={t("pubSub.templateEditor.namePlaceholder")}
        error={t("pubSub.templateEditor.errors.name", { maxLength: MAX_TEMPLATE_NAME_LENGTH })}
        autoCapitalize="sentences"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("channel")}
      />
      <TemplateField
        control={control}
        name="channel"
        label={t("pubSub.publish.channel")}
        placeholder={t("pubSub.templateEditor.channelPlaceholder")}
        error={t("pubSub.templateEditor.errors.channel")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("payload")}
      />
      <TemplateField
        control={control}
        name="payload"
        label={t("pubSub.publish.payload")}
        hint={t("pubSub.templateEditor.payloadHint")}
        multiline
        numberOfLines={7}
      />
    </>
  );
};
