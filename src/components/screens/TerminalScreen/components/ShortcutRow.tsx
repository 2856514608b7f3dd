import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Braces from "lucide-react-native/icons/braces";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, useWindowDimensions } from "react-native";

import { useTerminal } from "components/screens/TerminalScreen/hooks/useTerminal";
import { Chip } from "components/ui/Chip";
import { IconButton } from "components/ui/IconButton";
import { type Draft, insertAtCursor } from "redis/cli/draft";
import { type Suggestions, applyCompletion } from "redis/cli/suggest";

/** Characters that commands need and phone keyboards put on a second or third page. */
const SYMBOLS = Array.from(`:*"-_'{}[]+$>(@~.\\`);

/** In points: the row's three buttons and paddings, and one character of the data font. */
const RESERVED_WIDTH = 206;
const CHARACTER_WIDTH = 8.1;
const MIN_LABEL_LENGTH = 10;

/** Keys that share a prefix differ at the end, so a long one is shortened in the middle. */
const shortenLabel = (text: string, maxLength: number): string => {
  const characters = Array.from(text);
  if (characters.length <= maxLength) {
    return text;
  }
  const headLength = Math.floor(maxLength / 3);
  const tailLength = maxLength - headLength - 1;
  return [...characters.slice(0, headLength), "…", ...characters.slice(-tailLength)].join("");
};

interface ShortcutRowProps {
  draft: Draft;
  suggestions: Suggestions;
  onInsert: (draft: Draft) => void;
}

/** History arrows, then the completions, or the symbols when there are none or the user asks. */
export const ShortcutRow = ({ draft, suggestions, onInsert }: ShortcutRowProps): ReactElement => {
  const { t } = useTranslation();
  const recallCommand = useTerminal((state) => state.recallCommand);
  // The request for symbols ends with the next edit.
  const [textAtSymbolRequest, setTextAtSymbolRequest] = useState<string>();
  const { width, fontScale } = useWindowDimensions();
  const fittingLength = Math.floor((width - RESERVED_WIDTH) / (CHARACTER_WIDTH * fontScale));
  const maxLabelLength = Math.max(MIN_LABEL_LENGTH, fittingLength);
  const hasCompletions = suggestions.completions.length > 0;
  const showsSymbols = !hasCompletions || textAtSymbolRequest === draft.text;

  return (
    <View className="flex-row items-center px-4">
      <IconButton
        variant="filled"
        icon={ArrowUp}
        label={t("terminal.input.older")}
        onPress={() => recallCommand("older")}
      />
      <IconButton
        variant="filled"
        icon={ArrowDown}
        label={t("terminal.input.newer")}
        onPress={() => recallCommand("newer")}
      />
      <View className="mx-1 h-5 w-px bg-border" />
      <ScrollView
        // A new key returns each new list of completions to its start.
        key={showsSymbols ? "" : draft.text}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        className="flex-1"
        contentContainerClassName="gap-1.5 px-1"
      >
        {(showsSymbols ? SYMBOLS : suggestions.completions).map((text) => (
          <Chip
            key={text}
            textVariant="data"
            tone={showsSymbols ? undefined : "violet"}
            label={shortenLabel(text, maxLabelLength)}
            accessibleName={t("terminal.input.insert", { text })}
            onPress={() =>
              onInsert(
                showsSymbols
                  ? insertAtCursor(draft, text)
                  : applyCompletion(draft.text, suggestions, text),
              )
            }
          />
        ))}
      </ScrollView>
      {hasCompletions && (
        <IconButton
          variant={showsSymbols ? "selected" : "filled"}
          icon={Braces}
          label={t(showsSymbols ? "terminal.input.completions" : "terminal.input.symbols")}
          onPress={() => setTextAtSymbolRequest(showsSymbols ? undefined : draft.text)}
        />
      )}
    </View>
  );
};
