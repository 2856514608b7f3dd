import { zodResolver } from "@hookform/resolvers/zod";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useStore } from "zustand";

import { ErrorBanner } from "components/ui/Banner";
import { Button } from "components/ui/Button";
import { Icon } from "components/ui/Icon";
import { ListRow } from "components/ui/ListRow";
import { Sheet } from "components/ui/Sheet";
import { TextField } from "components/ui/TextField";
import { formatCount } from "helpers/format";
import { useAppStores } from "hooks/useAppStores";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useToast } from "hooks/useToast";
import { type NumberSettingName, createNumberSettingSchema } from "services/storage/numberSettings";

interface NumberSettingFormProps {
  name: NumberSettingName;
  onEdit: (hasUnsavedChanges: boolean) => void;
  onSaved: () => void;
}

/** Saves only on request: a half-typed history limit would otherwise delete commands. */
const NumberSettingForm = ({ name, onEdit, onSaved }: NumberSettingFormProps): ReactElement => {
  const { t } = useTranslation();
  const toast = useToast();
  const { value: settings, update } = useStore(useAppStores().settings);
  const savedText = String(settings[name]);
  const { control, handleSubmit } = useForm({
    defaultValues: { amount: savedText },
    resolver: zodResolver(z.object({ amount: createNumberSettingSchema(name) })),
  });
  const { field, fieldState } = useController({ control, name: "amount" });

  const saving = useAsyncAction(() =>
    handleSubmit(async ({ amount }) => {
      await update((current) => ({ ...current, [name]: amount }));
      toast.showSuccess(t("settings.saved"));
      onSaved();
    })(),
  );

  return (
    <>
      <TextField
        label={t(`settings.${name}.field`)}
        inputMode="numeric"
        selectTextOnFocus
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={(text) => {
          field.onChange(text);
          onEdit(text !== savedText);
        }}
        onSubmitEditing={() => saving.run()}
      />
      <ErrorBanner error={saving.error} />
      <Button label={t("common.save")} isLoading={saving.isRunning} onPress={saving.run} />
    </>
  );
};

interface NumberSettingRowProps {
  name: NumberSettingName;
  icon: LucideIcon;
}

export const NumberSettingRow = ({ name, icon }: NumberSettingRowProps): ReactElement => {
  const { t } = useTranslation();
  const amount = useStore(useAppStores().settings, (state) => state.value[name]);
  const [isOpen, setIsOpen] = useState(false);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const title = t(`settings.${name}.title`);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={formatCount(amount)}
        trailing={<Icon icon={ChevronRight} size={18} color="secondary" />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onDismissed={() => setHasUnsavedChanges(false)}
        hasUnsavedChanges={hasUnsavedChanges}
        title={title}
        subtitle={t(`settings.${name}.explanation`)}
      >
        <NumberSettingForm
          name={name}
          onEdit={setHasUnsavedChanges}
          onSaved={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
};
