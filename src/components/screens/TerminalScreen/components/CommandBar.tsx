import { type ReactElement, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { useTerminal } from "components/screens/TerminalScreen/hooks/useTerminal";
import { TextField } from "components/ui/TextField";
import { useSessionStores } from "hooks/useSession";
import type { Draft } from "redis/cli/draft";
import { getSuggestions } from "redis/cli/suggest";

import { InputErrorBanner } from "./InputErrorBanner";
import { PromptLine } from "./PromptLine";
import { RunButton } from "./RunButton";
import { ShortcutRow } from "./ShortcutRow";

/** The input, with everything that saves typing above it. */
export const CommandBar = (): ReactElement => {
  const { t } = useTranslation();
  const { setDraft, editDraft, moveCursor, submitDraft, getLoadedKeyNames } =
    useSessionStores().terminal.getState();
  const draft = useTerminal((state) => state.draft);
  const docs = useTerminal((state) => state.docs);
  const inputError = useTerminal((state) => state.inputError);
  const inputRef = useRef<TextInput>(null);
  // Controlling the selection at all times would fight the keyboard, so only an insertion sets it.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  const suggestions = useMemo(
    () => getSuggestions(draft, { docs, keyNames: getLoadedKeyNames() }),
    [docs, draft, getLoadedKeyNames],
  );

  const applyInsertion = ({ text, cursorIndex }: Draft): void => {
    setDraft(text, cursorIndex);
    setSelection({ start: cursorIndex, end: cursorIndex });
    inputRef.current?.focus();
  };

  return (
    <View className="border-t border-divider bg-sheet pb-2.5 pt-1">
      {inputError ? (
        <InputErrorBanner error={inputError} />
      ) : (
        <>
          <PromptLine hint={suggestions.hint} />
          <ShortcutRow draft={draft} suggestions={suggestions} onInsert={applyInsertion} />
        </>
      )}
      <View className="flex-row items-end gap-2 px-page pt-1">
        <TextField
          ref={inputRef}
          label={t("terminal.input.label")}
          labelPosition="hidden"
          placeholder={t("terminal.input.placeholder")}
          className="flex-1"
          // A single-line input would join pasted lines into one command.
          multiline
          height="line"
          submitBehavior="submit"
          returnKeyType="go"
          value={draft.text}
          selection={selection}
          onChangeText={(text) => {
            setSelection(undefined);
            editDraft(text);
          }}
          onSelectionChange={(event) => {
            setSelection(undefined);
            moveCursor(event.nativeEvent.selection.end);
          }}
          onSubmitEditing={() => void submitDraft()}
        />
        <RunButton />
      </View>
    </View>
  );
};
