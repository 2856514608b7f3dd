import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { clsx } from "clsx";
import { type ReactElement, type ReactNode, type Ref, useContext, useState } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { MAX_FONT_SCALE, Text } from "components/ui/Text";
import { useAnnouncement } from "components/ui/useAnnouncement";
import { FONT_FAMILIES } from "config/theme";
import { useAppColorScheme, useColors } from "hooks/useTheme";
import { IsInSheetContext } from "providers/contexts";

/** Stops the keyboard from changing data. AppDelegate.swift turns smart punctuation off. */
const VERBATIM_INPUT_PROPS = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  importantForAutofill: "no",
} satisfies TextInputProps;

const SELECTION_ALPHA_HEX = "66";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  /** The accessible name, also shown above the field unless `labelPosition` is "hidden". */
  label: string;
  labelPosition?: "above" | "hidden";
  font?: "data" | "text";
  error?: string | undefined;
  hint?: string | undefined;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For a `multiline` field: grow from one line, grow from three lines, or fill the parent. */
  height?: "line" | "content" | "fill";
  ref?: Ref<TextInput>;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  data: { fontFamily: FONT_FAMILIES.mono, fontSize: 14 },
  text: { fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
  line: { maxHeight: 120, lineHeight: 20, paddingVertical: 13, textAlignVertical: "top" },
  content: { minHeight: 96, maxHeight: 180, paddingVertical: 12, textAlignVertical: "top" },
  fill: { alignSelf: "stretch", lineHeight: 21, paddingVertical: 12, textAlignVertical: "top" },
});

export const TextField = ({
  label,
  labelPosition = "above",
  font = "data",
  error,
  hint,
  leading,
  trailing,
  height = "content",
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(IsInSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  const focusClassName = isFocused ? "border-accent" : "border-border";
  useAnnouncement(error);

  return (
    <View className={clsx("gap-1.5", height === "fill" && "flex-1", className)}>
      {labelPosition === "above" && (
        <Text variant="label" color="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={clsx(
          "flex-row items-center gap-2 rounded-input border bg-sheet pl-3.5",
          error ? "border-red-solid" : focusClassName,
          trailing ? "pr-0.5" : "pr-3.5",
          height === "fill" && "flex-1",
        )}
      >
        {leading}
        <Input
          {...VERBATIM_INPUT_PROPS}
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          // iOS makes the highlight translucent itself. Android paints it as given.
          selectionColor={
            Platform.OS === "android" ? `${colors.accent}${SELECTION_ALPHA_HEX}` : colors.accent
          }
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          style={[
            styles.input,
            styles[font],
            inputProps.multiline && styles[height],
            { color: colors.primary },
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <Text variant="small" color="red" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="small" color="secondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
};
