import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import { useAnnouncement } from "components/ui/useAnnouncement";
import type { Tone } from "config/theme";
import { describeError } from "i18n/describeError";

interface BannerProps {
  title: string;
  message?: string | undefined;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void } | undefined;
  className?: string;
}

export const Banner = ({
  title,
  message,
  tone = "gray",
  icon = tone === "red" ? CircleAlert : Info,
  action,
  className,
}: BannerProps): ReactElement => {
  const isAlert = tone === "red";
  useAnnouncement(isAlert ? `${title}. ${message ?? ""}` : undefined);
  return (
    <View
      role={isAlert ? "alert" : "status"}
      aria-live={isAlert ? undefined : "polite"}
      className={clsx(
        "flex-row items-center rounded-input pl-3.5",
        `bg-${tone}-tint`,
        !action && "pr-3.5",
        className,
      )}
    >
      <View className="flex-1 flex-row gap-2.5 py-3">
        <View className="pt-0.5">
          <Icon icon={icon} size={16} color={tone} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="label">{title}</Text>
          {message !== undefined && (
            <Text variant="small" color={tone} numberOfLines={6}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 justify-center px-2 active:opacity-60"
        >
          <View className="rounded-full bg-page px-3 py-1.5">
            <Text variant="label">{action.label}</Text>
          </View>
        </Pressable>
      )}
    </View>
  );
};

/** Shows the cause of `error` and the next step, or nothing when `error` is undefined. */
export const ErrorBanner = ({
  error,
  ...props
}: Pick<BannerProps, "action" | "className"> & { error: unknown }): ReactElement | null =>
  error === undefined ? null : <Banner tone="red" {...describeError(error)} {...props} />;
