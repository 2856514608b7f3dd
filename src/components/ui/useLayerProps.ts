import { useEffect, useId } from "react";
import type { ViewProps } from "react-native";
import { create } from "zustand";

/** The open sheets, with the top one last. */
const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** On a phone, `aria-modal` hides only a view's siblings, and only on iOS. */
const getLayerProps = (isCovered: boolean): ViewProps => ({
  // A view that stopped being flattened would move its children to a new native parent.
  collapsable: false,
  accessibilityElementsHidden: isCovered,
  importantForAccessibility: isCovered ? "no-hide-descendants" : "auto",
});

/** Returns the props that hide the screens from a screen reader while a sheet is open. */
export const useScreenLayerProps = (): ViewProps =>
  getLayerProps(useOpenSheets(({ ids }) => ids.length > 0));

/** Registers a sheet, and returns the props that hide it while another one is above it. */
export const useSheetLayerProps = (isOpen: boolean): ViewProps => {
  const sheetId = useId();

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, sheetId] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((id) => id !== sheetId) }));
  }, [isOpen, sheetId]);

  return getLayerProps(useOpenSheets(({ ids }) => ids.slice(0, -1).includes(sheetId)));
};
