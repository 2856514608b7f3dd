import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Text } from "components/ui/Text";

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label} className="flex-row rounded-input bg-card">
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <Pressable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={isSelected}
          onPress={() => !isSelected && onChange(option.value)}
          className="min-h-11 flex-1 p-1 active:opacity-60"
        >
          <View
            className={clsx(
              "grow items-center justify-center rounded-[9px]",
              isSelected && "bg-violet-tint",
            )}
          >
            <Text variant="label" color={isSelected ? "violet" : "secondary"} numberOfLines={1}>
              {option.label}
            </Text>
          </View>
        </Pressable>
      );
    })}
  </View>
);
