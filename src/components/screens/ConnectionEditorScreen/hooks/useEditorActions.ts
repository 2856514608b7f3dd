import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useAppStores } from "hooks/useAppStores";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useToast } from "hooks/useToast";
import { useUnsavedChangesGuard } from "hooks/useUnsavedChangesGuard";
import type { Connection } from "services/connections/connection";
import { InvalidFieldError } from "services/editor/InvalidFieldError";
import { CONNECTION_FIELDS, type ConnectionFormValues } from "services/editor/connectionForm";
import { expandHostFields } from "services/editor/expandHostFields";
import {
  type ConnectionEditorStore,
  createConnectionEditorStore,
} from "stores/connectionEditorStore";

import { type ConnectionForm, replaceFormValues } from "./useConnectionForm";
import { useLeaveAfterSave } from "./useLeaveAfterSave";

export interface EditorActions {
  store: ConnectionEditorStore;
  startTest: () => void;
  startSave: () => void;
}

export const useEditorActions = (
  form: ConnectionForm,
  connection: Connection | undefined,
): EditorActions => {
  const { t } = useTranslation();
  const stores = useAppStores();
  const leaveEditor = useLeaveAfterSave(connection?.id);
  const toast = useToast();
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const [store] = useState(() => createConnectionEditorStore(stores, connection));
  const { testForm, saveForm, cancelAction } = store.getState();

  // A result describes the values that were submitted, so an edit or leaving ends it.
  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ name }) => name !== undefined && cancelAction(),
    });
    return () => {
      unsubscribe();
      cancelAction();
    };
  }, [form, cancelAction]);

  /** Runs `action` on a valid form. Focusing the first invalid field scrolls it into view. */
  const submitForm = async (action: (values: ConnectionFormValues) => Promise<void>) => {
    Keyboard.dismiss();
    cancelAction();
    replaceFormValues(form, expandHostFields(form.getValues()));
    await form.handleSubmit(action)();

    const { error } = store.getState();
    if (error instanceof InvalidFieldError) {
      form.setError(error.field, { message: error.userText });
    }
    const invalidField = CONNECTION_FIELDS.find((field) => form.getFieldState(field).invalid);
    if (invalidField) {
      form.setFocus(invalidField);
    }
  };

  const saving = useAsyncAction(() =>
    submitForm(async (values) => {
      if (await saveForm(values)) {
        allowLeaving();
        toast.showSuccess(t("editor.saved"));
        leaveEditor();
      }
    }),
  );

  return { store, startTest: () => void submitForm(testForm), startSave: saving.run };
};
