import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { IconTile } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import type { Tone } from "config/theme";
import { AppError } from "helpers/AppError";
import { describeError } from "i18n/describeError";

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The next actions, usually buttons. */
  children?: ReactNode;
}

/** Fills its parent with a centred explanation, and scrolls where that does not fit. */
export const EmptyState = ({
  icon,
  tone = "violet",
  title,
  message,
  children,
}: EmptyStateProps): ReactElement => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerClassName="grow items-center justify-center px-8 py-8"
  >
    <IconTile icon={icon} tone={tone} size="hero" />
    <Text variant="heading" role="heading" className="mt-4 max-w-full text-center">
      {title}
    </Text>
    <Text color="secondary" className="mt-2 max-w-full text-center">
      {message}
    </Text>
    {children ? <View className="mt-5 max-w-full gap-2">{children}</View> : null}
  </ScrollView>
);

const ERROR_ICONS: [RegExp, LucideIcon][] = [
  [/^noNetwork$/, WifiOff],
  [/certificate|tls|hostKey/i, ShieldAlert],
  [/permission|password|authentication/i, LockKeyhole],
];

/** An `EmptyState` that shows the cause of `error` and the next step. */
export const ErrorState = ({
  error,
  children,
}: {
  error: unknown;
  children?: ReactNode;
}): ReactElement => {
  const code = error instanceof AppError ? (error as AppError).code : "";
  const icon = ERROR_ICONS.find(([pattern]) => pattern.test(code))?.[1] ?? CircleAlert;
  return (
    <EmptyState icon={icon} tone="red" {...describeError(error)}>
      {children}
    </EmptyState>
  );
};
