import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useCallback, useRef, useState } from "react";
import { View } from "react-native";

import { type ConfirmationRequest, ConfirmationSheet } from "components/ui/ConfirmationSheet";
import { ToastHost } from "components/ui/ToastHost";
import { useScreenLayerProps } from "components/ui/useLayerProps";
import { type Confirm, ConfirmContext } from "providers/contexts";

interface PendingConfirmation {
  id: number;
  request: ConfirmationRequest;
  resolve: (isConfirmed: boolean) => void;
}

let lastConfirmationId = 0;

/** Hosts what appears above every screen: sheets, confirmations and toasts. */
export const OverlayProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const [pending, setPending] = useState<PendingConfirmation>();
  const isAsking = useRef(false);
  const screenLayerProps = useScreenLayerProps();

  const confirm = useCallback<Confirm>(async (request) => {
    // A request made while another is open, as by a double tap, is declined.
    if (isAsking.current) {
      return false;
    }
    isAsking.current = true;
    const isConfirmed = await new Promise<boolean>((resolve) => {
      lastConfirmationId += 1;
      setPending({ id: lastConfirmationId, request, resolve });
    });
    isAsking.current = false;
    setPending(undefined);
    return isConfirmed;
  }, []);

  return (
    <ConfirmContext value={confirm}>
      <BottomSheetModalProvider>
        <View {...screenLayerProps} className="flex-1">
          {children}
        </View>
        {pending && (
          <ConfirmationSheet
            key={pending.id}
            request={pending.request}
            onAnswer={pending.resolve}
          />
        )}
      </BottomSheetModalProvider>
      <ToastHost />
    </ConfirmContext>
  );
};
