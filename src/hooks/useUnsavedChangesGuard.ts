import { usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { useAppNavigation } from "hooks/useAppNavigation";
import { useConfirmDiscard } from "hooks/useConfirm";

/**
 * Asks before the screen is left while `hasUnsavedChanges` is true. Call the returned function
 * after a successful save, so that the next navigation does not ask.
 */
export const useUnsavedChangesGuard = (hasUnsavedChanges: boolean): (() => void) => {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const decision = isLeavingAllowed.current ? Promise.resolve(true) : confirmDiscard();
    void decision.then((shouldLeave) => shouldLeave && navigation.dispatch(data.action));
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
};
