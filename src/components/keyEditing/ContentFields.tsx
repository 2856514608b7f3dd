import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { type FieldPathByValue, useController, useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EscapesToggle } from "components/keyEditing/EscapesToggle";
import { ScoreField } from "components/keyEditing/ScoreField";
import { Chip } from "components/ui/Chip";
import { IconButton } from "components/ui/IconButton";
import { TextField, type TextFieldProps } from "components/ui/TextField";
import type { KeyType } from "redis/commands/keyTypes";
import { type ContentForm, EMPTY_ELEMENT, type NewKeyForm } from "services/keyEditing/keyForms";

const FIELD_AND_VALUE = [
  { name: "field", label: "field" },
  { name: "value", label: "value" },
] as const;

/** The inputs of one element: the form value that each edits, and its label. */
const ELEMENT_INPUTS = {
  string: [{ name: "value", label: "value" }],
  hash: FIELD_AND_VALUE,
  list: [{ name: "value", label: "item" }],
  set: [{ name: "value", label: "member" }],
  zset: [
    { name: "value", label: "member" },
    { name: "score", label: "score" },
  ],
  stream: FIELD_AND_VALUE,
} as const;

interface FormFieldProps extends TextFieldProps {
  name: FieldPathByValue<NewKeyForm, string>;
  as?: typeof TextField;
}

/** A `TextField` for the value `name` of the enclosing `FormProvider`. */
export const FormField = ({
  name,
  as: Field = TextField,
  ...props
}: FormFieldProps): ReactElement => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<NewKeyForm, FormFieldProps["name"]>({ name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
};

export const FormEscapesToggle = (): ReactElement => {
  const { field } = useController<ContentForm, "encoding">({ name: "encoding" });
  return <EscapesToggle encoding={field.value} onChange={field.onChange} />;
};

const ElementFields = ({ type, index }: { type: KeyType; index: number }): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="flex-1 gap-4">
      {ELEMENT_INPUTS[type].map((input) => {
        const label = t(`keyDetail.form.${input.label}`);
        return (
          <FormField
            key={input.name}
            as={input.name === "score" ? ScoreField : TextField}
            name={`elements.${index}.${input.name}`}
            label={
              index === 0 ? label : t("keyDetail.form.numbered", { label, position: index + 1 })
            }
            // A single-line input would drop the line breaks of pasted text.
            multiline={input.label === "value" || input.label === "item"}
          />
        );
      })}
    </View>
  );
};

/**
 * The inputs of a `ContentForm`. `elementCount` "one" offers no further rows, except for the
 * pairs of a stream entry.
 */
export const ContentFields = ({ elementCount }: { elementCount: "one" | "many" }): ReactElement => {
  const { t } = useTranslation();
  const type = useWatch<ContentForm, "type">({ name: "type" });
  const { fields, append, remove } = useFieldArray<ContentForm>({ name: "elements" });
  const shownFields = type === "string" ? fields.slice(0, 1) : fields;
  const canAppend = type !== "string" && (elementCount === "many" || type === "stream");

  return (
    <>
      {type === "stream" && (
        <FormField
          name="entryId"
          label={t("keyDetail.form.entryId")}
          hint={t("keyDetail.form.entryIdHint")}
        />
      )}
      {shownFields.map(({ id }, index) => (
        <View key={id} className="gap-4">
          {index > 0 && <View className="h-px bg-divider" />}
          <View className="flex-row items-start">
            <ElementFields type={type} index={index} />
            {shownFields.length > 1 && (
              <View className="-mr-3 pt-7">
                <IconButton
                  icon={X}
                  label={t("keyDetail.form.removeRow", { position: index + 1 })}
                  onPress={() => remove(index)}
                />
              </View>
            )}
          </View>
        </View>
      ))}
      {canAppend && (
        <Chip
          icon={Plus}
          label={t(`keyDetail.form.addAnother.${type}`)}
          onPress={() => append(EMPTY_ELEMENT)}
          className="-mt-1 self-start"
        />
      )}
    </>
  );
};
