import { useRef } from "react";
import { Keyboard } from "react-native";

import { useAppNavigation } from "hooks/useAppNavigation";
import { type AsyncAction, useAsyncAction } from "hooks/useAsyncAction";
import { useToast } from "hooks/useToast";
import { useUnsavedChangesGuard } from "hooks/useUnsavedChangesGuard";

interface EditorSubmitOptions<Input> {
  hasUnsavedChanges: boolean;
  /** Resolves with false when the user has cancelled, so that the screen stays. */
  write: (input: Input) => Promise<boolean>;
  successMessage: string;
  /** Closes the screen after a write. Defaults to going back. */
  leave?: (input: Input) => void;
}

/** Runs the write of a full-screen form at most once successfully, and then closes the screen. */
export const useEditorSubmit = <Input>(
  options: EditorSubmitOptions<Input>,
): AsyncAction<[Input]> & { discardAndLeave: () => void } => {
  const navigation = useAppNavigation();
  const toast = useToast();
  const allowLeaving = useUnsavedChangesGuard(options.hasUnsavedChanges);
  // The screen still takes taps while it slides away.
  const hasWritten = useRef(false);
  const { leave = () => navigation.goBack() } = options;

  const action = useAsyncAction(
    async (input: Input) => {
      // On a small phone, the keyboard would leave no room for an error.
      Keyboard.dismiss();
      if (hasWritten.current || !(await options.write(input))) {
        return;
      }
      hasWritten.current = true;
      toast.showSuccess(options.successMessage);
      if (navigation.isFocused()) {
        allowLeaving();
        leave(input);
      }
    },
    (error) => {
      if (!navigation.isFocused()) {
        toast.showError(error);
      }
    },
  );

  const discardAndLeave = (): void => {
    allowLeaving();
    navigation.goBack();
  };
  return { ...action, discardAndLeave };
};
