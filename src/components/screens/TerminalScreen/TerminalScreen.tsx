import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

import { useIsConnected } from "hooks/useSession";

import { CommandBar } from "./components/CommandBar";
import { DangerSheet } from "./components/DangerSheet";
import { PreviewSheet } from "./components/PreviewSheet";
import { Scrollback } from "./components/Scrollback";
import { TerminalEmptyState } from "./components/TerminalEmptyState";
import { TerminalToolbar } from "./components/TerminalToolbar";
import { useTerminal } from "./hooks/useTerminal";

/** Below this height in points, as on a small phone with the keyboard open, output comes first. */
const MIN_HEIGHT_FOR_TOOLBAR = 300;
const MIN_HEIGHT_FOR_EXPLANATION = 500;

export const TerminalScreen = (): ReactElement => {
  const isEmpty = useTerminal((state) => state.entries.length === 0);
  const confirmation = useTerminal((state) => state.confirmation);
  const previewLines = useTerminal((state) => state.previewLines);
  const loadDocs = useTerminal((state) => state.loadDocs);
  const isConnected = useIsConnected();
  const [height, setHeight] = useState(Infinity);

  // A busy server refuses the docs, so they are requested again after each command.
  const isIdle = useTerminal((state) => !state.isRunning);
  useEffect(() => {
    if (isConnected && isIdle) {
      void loadDocs();
    }
  }, [isConnected, isIdle, loadDocs]);

  return (
    <View
      className="flex-1 bg-page"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {height >= MIN_HEIGHT_FOR_TOOLBAR && <TerminalToolbar />}
      <View className="flex-1">
        {isEmpty ? (
          <TerminalEmptyState size={height < MIN_HEIGHT_FOR_EXPLANATION ? "compact" : "full"} />
        ) : (
          <Scrollback />
        )}
      </View>
      <CommandBar />
      {previewLines && <PreviewSheet lines={previewLines} />}
      {confirmation && <DangerSheet key={confirmation.id} confirmation={confirmation} />}
    </View>
  );
};
