import { useMemo } from "react";

import { useAppStores } from "hooks/useAppStores";
import { describeError } from "i18n/describeError";

export interface ToastActions {
  showSuccess: (title: string) => void;
  /** For a failure that has no form or screen area of its own to appear in. */
  showError: (error: unknown) => void;
}

export const useToast = (): ToastActions => {
  const { toasts } = useAppStores();
  return useMemo(
    () => ({
      showSuccess: (title) => toasts.setState({ toast: { kind: "success", title } }),
      showError: (error) => toasts.setState({ toast: { kind: "error", ...describeError(error) } }),
    }),
    [toasts],
  );
};
