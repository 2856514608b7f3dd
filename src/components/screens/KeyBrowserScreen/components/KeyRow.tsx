import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import KeyRound from "lucide-react-native/icons/key-round";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import moment from "moment";
import { type ReactElement, memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatKeyName } from "components/keyEditing/keyNameText";
import { useKeyBrowser } from "components/screens/KeyBrowserScreen/hooks/useKeyBrowser";
import { Icon, IconTile } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import { type KeyTypeAppearance, getKeyTypeAppearance } from "components/ui/keyTypeAppearance";
import type { ByteString } from "helpers/bytes";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useConnection, useIsConnected } from "hooks/useSession";
import { i18n } from "i18n/i18n";
import type { KeySummary } from "redis/commands/keyScan";

import { KeyName } from "./KeyName";
import { RowFrame } from "./RowFrame";
import { TtlBadge } from "./TtlBadge";

/** Returns undefined while the summary is on its way, which shows a skeleton. */
const getAppearance = (
  summary: KeySummary | undefined,
  isConnected: boolean,
): KeyTypeAppearance | undefined => {
  if (!summary && !isConnected) {
    return { icon: KeyRound, tone: "gray", label: i18n.t("keyBrowser.row.notLoaded") };
  }
  if (summary?.kind === "unreadable") {
    const textKey = summary.error.code === "noPermission" ? "noAccess" : "unavailable";
    return { icon: LockKeyhole, tone: "gray", label: i18n.t(`keyBrowser.row.${textKey}`) };
  }
  return summary?.kind === "found" ? getKeyTypeAppearance(summary.type) : undefined;
};

/** For a screen reader, which would repeat a countdown every second. */
const describeExpiry = (expiresAt: number | null): string =>
  expiresAt === null
    ? i18n.t("keyBrowser.row.noExpiry")
    : i18n.t("keyBrowser.row.expiresAt", { time: moment(expiresAt).calendar() });

const CheckMark = ({ isChecked }: { isChecked: boolean }): ReactElement => (
  <View
    className={clsx(
      "size-[22px] items-center justify-center rounded-full border-[1.5px]",
      isChecked ? "border-accent bg-accent" : "border-gray-solid bg-page",
    )}
  >
    {isChecked && <Icon icon={Check} size={14} color="on-accent" />}
  </View>
);

interface KeyRowProps {
  name: ByteString;
  depth: number;
  summary: KeySummary | undefined;
}

const KeyRowContent = ({ name, depth, summary }: KeyRowProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isReadOnly } = useConnection();
  const isConnected = useIsConnected();
  const isSelected = useKeyBrowser((state) => state.selectedNames?.has(name));
  const toggleSelected = useKeyBrowser((state) => state.toggleSelected);

  const isSelecting = isSelected !== undefined;
  const appearance = getAppearance(summary, isConnected);
  const { type, expiresAt } = summary?.kind === "found" ? summary : {};
  const expiryText = expiresAt === undefined ? undefined : describeExpiry(expiresAt);
  const toggleSelection = (): void => toggleSelected(name);
  const longPressProps = {
    onLongPress: toggleSelection,
    accessibilityActions: [{ name: "longpress", label: t("keyBrowser.row.select") }],
    onAccessibilityAction: toggleSelection,
  };

  return (
    <RowFrame
      role={isSelecting ? "checkbox" : "button"}
      aria-checked={isSelected}
      aria-label={[formatKeyName(name), appearance?.label, expiryText].filter(Boolean).join(", ")}
      depth={depth}
      onPress={
        isSelecting ? toggleSelection : () => navigation.navigate("KeyDetail", { name, type })
      }
      {...(!isReadOnly && longPressProps)}
    >
      {isSelecting && <CheckMark isChecked={isSelected} />}
      {appearance ? (
        <IconTile icon={appearance.icon} tone={appearance.tone} />
      ) : (
        <View className="size-9 rounded-[10px] bg-card" />
      )}
      <View className="flex-1">
        <KeyName name={name} />
        {appearance ? (
          <Text variant="captionStrong" color={appearance.tone} numberOfLines={1}>
            {appearance.label}
          </Text>
        ) : (
          <View className="my-[3px] h-2.5 w-14 rounded-full bg-card" />
        )}
      </View>
      {typeof expiresAt === "number" && <TtlBadge name={name} expiresAt={expiresAt} />}
      {expiresAt === null && (
        <Text variant="caption" color="secondary">
          {expiryText}
        </Text>
      )}
    </RowFrame>
  );
};

export const KeyRow = memo(KeyRowContent);
