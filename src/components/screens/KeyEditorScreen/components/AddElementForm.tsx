import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ContentFields, FormEscapesToggle } from "components/keyEditing/ContentFields";
import { useEditorSubmit } from "components/keyEditing/useEditorSubmit";
import { FormScreen } from "components/layout/FormScreen";
import { Button } from "components/ui/Button";
import { ButtonRow } from "components/ui/ButtonRow";
import { Text } from "components/ui/Text";
import { useCopyText } from "hooks/useCopyText";
import { useIsConnected } from "hooks/useSession";
import type { NewKeyContent } from "redis/commands/createKey";
import type { CollectionType } from "redis/commands/keyTypes";
import type { ListEnd } from "redis/commands/lists";
import { contentFormSchema, createContentForm, toDraftText } from "services/keyEditing/keyForms";
import type { OpenKey } from "stores/OpenKey";

import { EditorErrorBanner, EditorHeader, EditorSubject } from "./EditorParts";

interface AddElementFormProps {
  openKey: OpenKey;
  type: CollectionType;
}

export const AddElementForm = ({ openKey, type }: AddElementFormProps): ReactElement => {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const copyText = useCopyText();
  const [submittedEnd, setSubmittedEnd] = useState<ListEnd>();
  const form = useForm({
    defaultValues: createContentForm(type),
    resolver: zodResolver(contentFormSchema),
  });
  const copyDraft = (): void => copyText(toDraftText(form.getValues()));

  const addition = useEditorSubmit<{ content: NewKeyContent; listEnd: ListEnd | undefined }>({
    hasUnsavedChanges: form.formState.isDirty,
    write: async ({ content, listEnd }) => {
      setSubmittedEnd(listEnd);
      await openKey.addElement(content, listEnd);
      return true;
    },
    successMessage: t(`keyDetail.types.${type}.added`),
  });

  const renderSubmitButton = (label: string, listEnd?: ListEnd): ReactElement => (
    <Button
      label={label}
      variant={listEnd === "left" ? "secondary" : "primary"}
      isLoading={addition.isRunning && submittedEnd === listEnd}
      isDisabled={!isConnected}
      onPress={() => void form.handleSubmit((content) => addition.run({ content, listEnd }))()}
    />
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        header={<EditorHeader title={t(`keyDetail.types.${type}.add`)} onCopyDraft={copyDraft} />}
        footer={
          <>
            <EditorErrorBanner error={addition.error} onCopyDraft={copyDraft} />
            {type === "list" ? (
              <ButtonRow>
                {renderSubmitButton(t("keyDetail.types.list.pushLeft"), "left")}
                {renderSubmitButton(t("keyDetail.types.list.pushRight"), "right")}
              </ButtonRow>
            ) : (
              renderSubmitButton(t(`keyDetail.types.${type}.add`))
            )}
          </>
        }
      >
        <EditorSubject openKey={openKey} type={type} />
        <ContentFields elementCount="one" />
        {type === "list" && (
          <Text variant="small" color="secondary" className="-mt-2">
            {t("keyDetail.types.list.pushHint")}
          </Text>
        )}
        <FormEscapesToggle />
      </FormScreen>
    </FormProvider>
  );
};
