import { clsx } from "clsx";
import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Fingerprint } from "components/Fingerprint";
import { IconButton } from "components/ui/IconButton";
import { Text } from "components/ui/Text";
import { useCopyText } from "hooks/useCopyText";
import type { KeyDescription } from "ssh/keys/publicKey";

const VARIANTS = {
  plain: { className: "bg-card", labelColor: "secondary" },
  warning: { className: "bg-red-tint", labelColor: "red" },
} as const;

interface HostKeyCardProps {
  label: string;
  hostKey: KeyDescription;
  variant?: keyof typeof VARIANTS;
}

export const HostKeyCard = ({
  label,
  hostKey,
  variant = "plain",
}: HostKeyCardProps): ReactElement => {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { className, labelColor } = VARIANTS[variant];
  return (
    <View className={clsx("flex-row items-center rounded-card py-3 pl-4 pr-1", className)}>
      <View className="flex-1 gap-1">
        <Text variant="captionStrong" color={labelColor}>
          {`${label} · ${hostKey.keyType}`}
        </Text>
        <Fingerprint value={hostKey.fingerprint} />
      </View>
      <IconButton
        icon={Copy}
        color={labelColor}
        label={t("ssh.fingerprint.copy")}
        onPress={() => copyText(hostKey.fingerprint)}
      />
    </View>
  );
};
