import type { LucideIcon } from "lucide-react-native";
import type { ComponentType, ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  type FieldOfType,
  useConnectionForm,
} from "components/screens/ConnectionEditorScreen/hooks/useConnectionForm";
import { ToggleRow } from "components/ui/ListRow";
import { TextField, type TextFieldProps } from "components/ui/TextField";

export interface FormTextFieldProps extends Omit<TextFieldProps, "label"> {
  name: FieldOfType<string>;
  /** Defaults to `TextField`. */
  component?: ComponentType<TextFieldProps>;
}

export const FormTextField = ({
  name,
  component: Field = TextField,
  ...props
}: FormTextFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name, control: useConnectionForm().control });
  const { ref, value, onChange } = field;
  return (
    <Field
      ref={ref}
      label={t(`editor.fields.${name}`)}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
};

interface FormToggleRowProps {
  name: "tlsEnabled" | "tlsVerify" | "sshEnabled" | "isReadOnly";
  icon: LucideIcon;
  subtitle?: string | undefined;
}

export const FormToggleRow = ({ name, ...props }: FormToggleRowProps): ReactElement => {
  const { t } = useTranslation();
  const { value, onChange } = useController({ name, control: useConnectionForm().control }).field;
  return (
    <ToggleRow title={t(`editor.fields.${name}`)} isOn={value} onChange={onChange} {...props} />
  );
};
