import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback } from "react";
import { BackHandler, View } from "react-native";
import { useStore } from "zustand";

import { type KeyBrowserState, selectIsFiltered } from "stores/keyBrowserStore";

import { DeleteControls } from "./components/DeleteControls";
import { DeleteDialogs } from "./components/DeleteDialogs";
import { KeyRows } from "./components/KeyRows";
import { ListBanners } from "./components/ListBanners";
import { ListToolbar } from "./components/ListToolbar";
import { NoKeysState } from "./components/NoKeysState";
import { PatternBar } from "./components/PatternBar";
import { ScanControls } from "./components/ScanControls";
import { useKeyBrowser, useKeyBrowserState } from "./hooks/useKeyBrowser";

/** A search keeps its controls in view. Plain browsing has them after the last row. */
const selectScanControlsPosition = (state: KeyBrowserState): "pinned" | "listEnd" | "hidden" => {
  const { progress, activity, keyCount, error } = state;
  const hasFailed = error !== undefined && activity === "idle";
  if (progress.isComplete || progress.examinedKeyCount === 0 || hasFailed) {
    return "hidden";
  }
  const isSearch = selectIsFiltered(state) || activity === "searchingAll" || keyCount === 0;
  return isSearch ? "pinned" : "listEnd";
};

export const KeyBrowserScreen = (): ReactElement => {
  const { setVisible, setSelection, bulkDelete } = useKeyBrowserState(
    "setVisible",
    "setSelection",
    "bulkDelete",
  );
  const hasKeys = useKeyBrowser((state) => state.keyCount > 0);
  const isSelecting = useKeyBrowser((state) => state.selectedNames !== undefined);
  const hasDeleteOperation = useStore(bulkDelete, (state) => state.operation !== undefined);
  const scanControlsPosition = useKeyBrowser(selectScanControlsPosition);
  const hasDeleteControls = isSelecting || hasDeleteOperation;

  useFocusEffect(
    useCallback(() => {
      void setVisible(true);
      return () => void setVisible(false);
    }, [setVisible]),
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setSelection(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, setSelection]),
  );

  return (
    <View className="flex-1 bg-page">
      <PatternBar />
      <ListToolbar />
      <ListBanners />
      <View className="flex-1">
        {hasKeys ? (
          <KeyRows footer={scanControlsPosition === "listEnd" ? <ScanControls /> : null} />
        ) : (
          <NoKeysState />
        )}
      </View>
      {(hasDeleteControls || scanControlsPosition === "pinned") && (
        <View className="border-t border-divider">
          {hasDeleteControls ? <DeleteControls /> : <ScanControls />}
        </View>
      )}
      <DeleteDialogs />
    </View>
  );
};
