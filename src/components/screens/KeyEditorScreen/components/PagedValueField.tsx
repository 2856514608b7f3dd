import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "components/ui/IconButton";
import { SearchField } from "components/ui/SearchField";
import { Text } from "components/ui/Text";
import { TextField } from "components/ui/TextField";
import {
  type TextWindow,
  WINDOW_LENGTH,
  createWindow,
  findWindow,
  readWindow,
  replaceWindow,
} from "helpers/value/textWindow";

interface WindowControlsProps {
  text: string;
  textWindow: TextWindow;
  onMove: (textWindow: TextWindow) => void;
}

const WindowControls = ({ text, textWindow, onMove }: WindowControlsProps): ReactElement => {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [missingQuery, setMissingQuery] = useState<string>();
  const endOffset = text.length - textWindow.suffixLength;

  const findQuery = (): void => {
    const foundWindow = findWindow(text, textWindow, query);
    setMissingQuery(foundWindow ? undefined : query);
    onMove(foundWindow ?? textWindow);
  };

  return (
    <View className="gap-1.5">
      <View className="flex-row items-start">
        <SearchField
          label={t("valueViewer.window.find")}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={findQuery}
          error={missingQuery === query ? t("valueViewer.window.notFound") : undefined}
          className="mr-1 flex-1"
        />
        <IconButton
          variant="filled"
          icon={ChevronLeft}
          label={t("valueViewer.window.previous")}
          isDisabled={textWindow.prefixLength === 0}
          onPress={() => onMove(createWindow(text, textWindow.prefixLength - WINDOW_LENGTH))}
        />
        <IconButton
          variant="filled"
          icon={ChevronRight}
          label={t("valueViewer.window.next")}
          isDisabled={textWindow.suffixLength === 0}
          onPress={() => onMove(createWindow(text, endOffset))}
        />
      </View>
      <Text variant="caption" color="secondary" figures="tabular">
        {t("valueViewer.window.range", {
          start: textWindow.prefixLength + 1,
          end: endOffset,
          length: text.length,
        })}
      </Text>
    </View>
  );
};

interface PagedValueFieldProps {
  /** The whole text. Remount the field when it changes other than through `onChangeText`. */
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
  hint: string | undefined;
}

/** A multi-line input that fills the free height, and shows a long text one part at a time. */
export const PagedValueField = ({
  value,
  onChangeText,
  error,
  hint,
}: PagedValueFieldProps): ReactElement => {
  const { t } = useTranslation();
  const [textWindow, setWindow] = useState(() => createWindow(value, 0));
  return (
    <>
      {textWindow.prefixLength + textWindow.suffixLength > 0 && (
        <WindowControls text={value} textWindow={textWindow} onMove={setWindow} />
      )}
      {/* Absolute, so that long text scrolls in the input instead of growing it. */}
      <View className="min-h-36 grow">
        <TextField
          key={textWindow.prefixLength}
          label={t("keyDetail.form.value")}
          labelPosition="hidden"
          multiline
          height="fill"
          className="absolute inset-0"
          value={readWindow(value, textWindow)}
          onChangeText={(windowText) => onChangeText(replaceWindow(value, textWindow, windowText))}
          error={error}
          hint={hint}
        />
      </View>
    </>
  );
};
