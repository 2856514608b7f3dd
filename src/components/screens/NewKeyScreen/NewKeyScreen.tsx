import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { Controller, FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ContentFields, FormEscapesToggle, FormField } from "components/keyEditing/ContentFields";
import { DraftErrorBanner } from "components/keyEditing/DraftErrorBanner";
import { TtlField } from "components/keyEditing/TtlField";
import { useEditorSubmit } from "components/keyEditing/useEditorSubmit";
import { FormScreen } from "components/layout/FormScreen";
import { ScreenHeader } from "components/layout/ScreenHeader";
import { SessionBanner } from "components/layout/SessionBanner";
import { Button } from "components/ui/Button";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useIsConnected, useSessionStores } from "hooks/useSession";
import {
  type NewKey,
  type NewKeyForm,
  createContentForm,
  newKeyFormSchema,
  toDraftText,
} from "services/keyEditing/keyForms";

import { TypePicker } from "./components/TypePicker";

const EMPTY_FORM: NewKeyForm = {
  ...createContentForm("string"),
  name: "",
  ttl: { amount: "", unit: "s" },
};

export const NewKeyScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { session, keyDetail } = useSessionStores();
  const isConnected = useIsConnected();
  const [databaseIndex] = useState(() => session.status.getState().currentDb);
  const form = useForm({ defaultValues: EMPTY_FORM, resolver: zodResolver(newKeyFormSchema) });
  const hasTypedText = useWatch({
    control: form.control,
    compute: (values) => values.name !== "" || toDraftText(values).trim() !== "",
  });

  const creation = useEditorSubmit<NewKey>({
    hasUnsavedChanges: hasTypedText,
    write: async (newKey) => {
      await keyDetail.getState().createKey(newKey, databaseIndex);
      return true;
    },
    successMessage: t("keyDetail.newKey.created"),
    leave: ({ name, content }) =>
      navigation.popTo("Home", {
        screen: "Keys",
        params: { screen: "KeyDetail", params: { name, type: content.type }, initial: false },
      }),
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        header={
          <>
            <ScreenHeader title={t("keyDetail.newKey.title")} />
            <SessionBanner className="mx-page mb-2" />
          </>
        }
        footer={
          <>
            <DraftErrorBanner error={creation.error} />
            <Button
              label={t("keyDetail.newKey.create")}
              isLoading={creation.isRunning}
              isDisabled={!isConnected}
              onPress={() => void form.handleSubmit((newKey) => creation.run(newKey))()}
            />
          </>
        }
      >
        <Controller
          control={form.control}
          name="type"
          render={({ field }) => <TypePicker value={field.value} onChange={field.onChange} />}
        />
        <FormField name="name" label={t("keyDetail.newKey.name")} />
        <ContentFields elementCount="many" />
        <Controller
          control={form.control}
          name="ttl"
          render={({ field, fieldState }) => (
            <TtlField
              ref={field.ref}
              label={t("keyDetail.ttl.optionalAmount")}
              hint={t("keyDetail.ttl.optionalHint")}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <FormEscapesToggle />
      </FormScreen>
    </FormProvider>
  );
};
