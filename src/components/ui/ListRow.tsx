import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "components/ui/Icon";
import { Text } from "components/ui/Text";

interface RowContentProps {
  title: string;
  subtitle?: string | undefined;
  icon?: LucideIcon | undefined;
  /** Shown before the title, in place of an icon. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string | undefined;
  trailing?: ReactNode;
  color?: "primary" | "red";
}

const ROW_CLASSES = "min-h-14 flex-row items-center gap-3 px-4 py-2.5";

const RowContent = (props: RowContentProps): ReactElement => {
  const { title, subtitle, icon, leading, value, trailing, color = "primary" } = props;
  return (
    <>
      {leading}
      {icon && <Icon icon={icon} size={18} color={color === "red" ? "red" : "secondary"} />}
      <View className="flex-1">
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="small" color="secondary" figures="tabular">
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
};

/** A row of a `ListGroup`. It is a button when it has `onPress`. */
export const ListRow = ({
  onPress,
  ...props
}: RowContentProps & { onPress?: () => void }): ReactElement =>
  onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(ROW_CLASSES, "active:bg-pressed")}
    >
      <RowContent {...props} />
    </Pressable>
  ) : (
    <View className={ROW_CLASSES}>
      <RowContent {...props} />
    </View>
  );

/** One of several exclusive choices. */
export const OptionRow = ({
  isSelected,
  onPress,
  ...props
}: RowContentProps & { isSelected: boolean; onPress: () => void }): ReactElement => (
  <Pressable
    role="radio"
    aria-checked={isSelected}
    onPress={() => onPress()}
    className={clsx(ROW_CLASSES, "active:bg-pressed")}
  >
    <RowContent
      {...props}
      trailing={<View className="w-5">{isSelected && <Icon icon={Check} color="violet" />}</View>}
    />
  </Pressable>
);

/** A row that is a switch as a whole, so that its full width is the touch target. */
export const ToggleRow = ({
  isOn,
  onChange,
  ...props
}: RowContentProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactElement => (
  <Pressable
    role="switch"
    aria-label={props.title}
    accessibilityHint={props.subtitle}
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    className={clsx(ROW_CLASSES, "active:bg-pressed")}
  >
    <RowContent
      {...props}
      trailing={
        <View
          className={clsx(
            "h-7 w-12 rounded-full p-0.5",
            isOn ? "items-end bg-accent" : "items-start bg-gray-solid",
          )}
        >
          <View className="size-6 rounded-full bg-on-accent" />
        </View>
      }
    />
  </Pressable>
);
