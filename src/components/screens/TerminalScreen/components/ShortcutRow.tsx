import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Braces from "lucide-react-native/icons/braces";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useTerminal } from "components/screens/TerminalScreen/hooks/useTerminal";
import { Chip } from "components/ui/Chip";
import { IconButton } from "components/ui/IconButton";
import { type Draft, insertAtCursor } from "redis/cli/draft";
import { type Suggestions, applyCompletion } from "redis/cli/suggest";

/** Characters that commands need and phone keyboards put on a second or third page. */
const SYMBOLS = Array.from(`:*"-_'{}[]+$>(@~.\\`);

const MAX_LABEL_LENGTH = 24;

/** Keys that share a prefix differ at the end, so a long one is shortened in the middle. */
const shortenLabel = (text: string): string => {
  const characters = Array.from(text);
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH / 3).join("")}…${characters.slice(1 - (MAX_LABEL_LENGTH * 2) / 3).join("")}`
    : text;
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
            label={shortenLabel(text)}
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
