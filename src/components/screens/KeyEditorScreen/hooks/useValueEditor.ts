import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useEditorSubmit } from "components/keyEditing/useEditorSubmit";
import { hasErrorCode } from "helpers/AppError";
import type { ByteString } from "helpers/bytes";
import { useConfirm } from "hooks/useConfirm";
import { describeError } from "i18n/describeError";
import { ConflictError } from "redis/commands/WriteError";
import type { BulkString } from "redis/reply";
import { type EditableValue, isComplete } from "services/keyEditing/keyElements";
import type { ValueEdit } from "services/keyEditing/keyWrites";
import {
  type DraftMode,
  type ValueDraft,
  convertDraft,
  createDraft,
  parseDraft,
} from "services/keyEditing/valueDraft";
import type { OpenKey } from "stores/OpenKey";

export interface ValueEditorOptions extends EditableValue {
  openKey: OpenKey;
  mode: DraftMode;
}

export interface Conflict {
  error: ConflictError;
  /** Null when the field or member has been removed. */
  serverValue: BulkString | null;
  ownValue: ByteString;
}

interface ValueEditorModel {
  draft: ValueDraft;
  inputError: string | undefined;
  writeError: Error | undefined;
  conflict: Conflict | undefined;
  isSaving: boolean;
  changeText: (text: string) => void;
  changeMode: (mode: DraftMode) => void;
  saveDraft: () => void;
  overwriteValue: () => void;
  reloadValue: () => void;
  dismissConflict: () => void;
}

export const useValueEditor = (options: ValueEditorOptions): ValueEditorModel => {
  const { openKey, target } = options;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [loadedValue, setLoadedValue] = useState(options.value);
  const [draft, setDraft] = useState(() => createDraft(options.value, options.mode));
  const [inputError, setInputError] = useState<string>();
  const [conflict, setConflict] = useState<Conflict>();
  const loadedText = useMemo(
    () => createDraft(loadedValue, draft.mode).text,
    [loadedValue, draft.mode],
  );

  const writeEdit = async (edit: ValueEdit): Promise<boolean> => {
    try {
      await openKey.saveValue(edit);
      return true;
    } catch (error) {
      setConflict(
        error instanceof ConflictError
          ? { error, serverValue: error.currentValue, ownValue: edit.value }
          : undefined,
      );
      if (!hasErrorCode(error, "listSetNeedsConfirmation")) {
        throw error;
      }
      const confirmLabel = t("keyDetail.editor.saveAnyway");
      const isRiskConfirmed = await confirm({ ...describeError(error), confirmLabel });
      return isRiskConfirmed && writeEdit({ ...edit, isRiskConfirmed });
    }
  };

  const saving = useEditorSubmit<ValueEdit>({
    hasUnsavedChanges: draft.text !== loadedText,
    write: writeEdit,
    successMessage: t("keyDetail.editor.saved"),
  });

  const saveOver = (expectedValue: ByteString | null): void => {
    const parsed = parseDraft(draft);
    setInputError(parsed.error);
    if (parsed.error === undefined) {
      saving.run({ target, value: parsed.value, expectedValue });
    } else {
      // The error is below the input, where the keyboard can cover it.
      Keyboard.dismiss();
    }
  };

  const dismissConflict = (): void => {
    setConflict(undefined);
    saving.clearError();
  };

  return {
    draft,
    inputError,
    writeError: conflict ? undefined : saving.error,
    conflict,
    isSaving: saving.isRunning,
    dismissConflict,
    saveDraft: () => saveOver(loadedValue),

    changeText: (text) => {
      setDraft({ ...draft, text });
      setInputError(undefined);
    },

    changeMode: (mode) => {
      const converted = convertDraft(draft, mode);
      setDraft(converted.value ?? draft);
      setInputError(converted.error);
    },

    overwriteValue: () => {
      if (conflict && (conflict.serverValue === null || isComplete(conflict.serverValue))) {
        saveOver(conflict.serverValue);
      }
    },

    reloadValue: () => {
      const serverValue = conflict?.serverValue ?? null;
      if (serverValue === null || !isComplete(serverValue)) {
        saving.discardAndLeave();
        return;
      }
      setLoadedValue(serverValue);
      setDraft(createDraft(serverValue, draft.mode));
      dismissConflict();
    },
  };
};
