import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { DraftErrorBanner } from "components/keyEditing/DraftErrorBanner";
import { EscapesToggle } from "components/keyEditing/EscapesToggle";
import { useSheetWrite } from "components/screens/KeyDetailScreen/hooks/useSheetWrite";
import { Button } from "components/ui/Button";
import { ButtonRow } from "components/ui/ButtonRow";
import { Sheet } from "components/ui/Sheet";
import { TextField } from "components/ui/TextField";
import type { ByteString } from "helpers/bytes";
import { type EditableText, toEditableText } from "helpers/value/editableText";
import { useToast } from "hooks/useToast";
import { parseNameInput } from "services/keyEditing/inputRules";

import type { KeySheetProps } from "./keySheetProps";

export const RenameSheet = ({ openKey, isOpen, onClose }: KeySheetProps): ReactElement => {
  const { t } = useTranslation();
  const toast = useToast();
  const name = useStore(openKey.state, (state) => state.name);
  const currentInput = useMemo(() => toEditableText(name, "singleLine"), [name]);
  const [editedInput, setEditedInput] = useState<EditableText>();
  const [inputError, setInputError] = useState<string>();
  const input = editedInput ?? currentInput;

  const renaming = useSheetWrite(isOpen, async (newName: ByteString) => {
    if (newName !== name) {
      await openKey.rename(newName);
      toast.showSuccess(t("keyDetail.rename.renamed"));
    }
    onClose();
  });

  const changeInput = (newInput: EditableText | undefined): void => {
    setEditedInput(newInput);
    setInputError(undefined);
    renaming.clearError();
  };

  const submitName = (): void => {
    const parsed = parseNameInput(input);
    setInputError(parsed.error);
    if (parsed.error === undefined) {
      renaming.run(parsed.value);
    }
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={() => changeInput(undefined)}
      title={t("keyDetail.rename.title")}
      subtitle={t("keyDetail.rename.subtitle")}
      hasUnsavedChanges={input.text !== currentInput.text}
    >
      <TextField
        label={t("keyDetail.rename.name")}
        value={input.text}
        onChangeText={(text) => changeInput({ ...input, text })}
        onSubmitEditing={submitName}
        error={inputError}
      />
      <EscapesToggle
        encoding={input.encoding}
        onChange={(encoding) => changeInput({ ...input, encoding })}
      />
      <DraftErrorBanner error={renaming.error} />
      <ButtonRow>
        <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
        <Button
          label={t("keyDetail.rename.action")}
          isLoading={renaming.isRunning}
          onPress={submitName}
        />
      </ButtonRow>
    </Sheet>
  );
};
