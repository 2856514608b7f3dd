import type { BottomSheetModal } from "@gorhom/bottom-sheet";
import { type RefObject, useEffect, useRef, useState } from "react";
import { BackHandler, Keyboard } from "react-native";

interface SheetPresentationOptions {
  isOpen: boolean;
  onClose: () => void;
  onBackPress: () => void;
  onDismissed: (() => void) | undefined;
}

interface SheetPresentation {
  modalRef: RefObject<BottomSheetModal | null>;
  handleDismiss: () => void;
}

/** Drives the imperative `BottomSheetModal` from `isOpen`, and routes Android's back button. */
export const useSheetPresentation = (options: SheetPresentationOptions): SheetPresentation => {
  const { isOpen } = options;
  const modalRef = useRef<BottomSheetModal>(null);
  const phase = useRef<"closed" | "open" | "closing">("closed");
  const [dismissCount, setDismissCount] = useState(0);
  const latestOptions = useRef(options);

  useEffect(() => {
    latestOptions.current = options;
  });

  // `dismissCount` repeats this effect, for a sheet that was reopened while it was closing.
  useEffect(() => {
    if (isOpen && phase.current === "closed") {
      phase.current = "open";
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (!isOpen && phase.current === "open") {
      phase.current = "closing";
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
  }, [isOpen, dismissCount]);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      latestOptions.current.onBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  const handleDismiss = (): void => {
    const wasSwipedAway = phase.current === "open";
    phase.current = "closed";
    if (wasSwipedAway) {
      latestOptions.current.onClose();
    }
    setDismissCount((count) => count + 1);
    latestOptions.current.onDismissed?.();
  };

  return { modalRef, handleDismiss };
};
