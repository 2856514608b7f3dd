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
  handleMove: () => void;
  handleDismiss: () => void;
}

/** Drives the imperative `BottomSheetModal` from `isOpen`, and routes Android's back button. */
export const useSheetPresentation = (options: SheetPresentationOptions): SheetPresentation => {
  const { isOpen } = options;
  const modalRef = useRef<BottomSheetModal>(null);
  const phase = useRef<"closed" | "mounting" | "open" | "closing">("closed");
  const [phaseChangeCount, setPhaseChangeCount] = useState(0);
  const latestOptions = useRef(options);

  useEffect(() => {
    latestOptions.current = options;
  });

  // `phaseChangeCount` repeats this effect, for an `isOpen` that changed during a transition.
  useEffect(() => {
    if (isOpen && phase.current === "closed") {
      phase.current = "mounting";
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (!isOpen && phase.current === "open") {
      phase.current = "closing";
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
  }, [isOpen, phaseChangeCount]);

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

  // The modal ignores `dismiss` until it has mounted, which its first movement proves.
  const handleMove = (): void => {
    if (phase.current === "mounting") {
      phase.current = "open";
      setPhaseChangeCount((count) => count + 1);
    }
  };

  const handleDismiss = (): void => {
    const wasSwipedAway = phase.current !== "closing";
    phase.current = "closed";
    if (wasSwipedAway) {
      latestOptions.current.onClose();
    }
    setPhaseChangeCount((count) => count + 1);
    latestOptions.current.onDismissed?.();
  };

  return { modalRef, handleMove, handleDismiss };
};
