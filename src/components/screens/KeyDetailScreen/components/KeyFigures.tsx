import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "components/ui/Text";
import type { ForegroundColor } from "config/theme";
import { formatByteSize, formatCount, formatDuration } from "helpers/format";
import { useClock } from "hooks/useClock";
import { isCollection } from "services/keyEditing/keyElements";
import type { OpenKey } from "stores/OpenKey";
import type { LoadedKey } from "stores/openKeyState";

const SHORT_TTL_MS = 60_000;

interface FigureProps {
  label: string;
  value: string;
  color?: ForegroundColor;
}

const Figure = ({ label, value, color = "primary" }: FigureProps): ReactElement => (
  <View accessible role="group" aria-label={`${label}: ${value}`} className="min-w-[27%] gap-0.5">
    <Text variant="caption" color="secondary">
      {label}
    </Text>
    <Text variant="bodyStrong" color={color} figures="tabular">
      {value}
    </Text>
  </View>
);

const Countdown = ({
  openKey,
  expiresAt,
}: {
  openKey: OpenKey;
  expiresAt: number;
}): ReactElement => {
  const { t } = useTranslation();
  const remainingMs = expiresAt - useClock();
  const hasElapsed = remainingMs <= 0;

  // Another client may have extended the TTL, so only the server can say that the key is gone.
  useEffect(() => {
    if (hasElapsed) {
      openKey.invalidate();
    }
  }, [hasElapsed, expiresAt, openKey]);

  return (
    <Figure
      label={t("keyDetail.figures.ttl")}
      value={formatDuration(remainingMs)}
      color={remainingMs < SHORT_TTL_MS ? "amber" : "primary"}
    />
  );
};

export const KeyFigures = ({
  openKey,
  loadedKey,
}: {
  openKey: OpenKey;
  loadedKey: LoadedKey;
}): ReactElement => {
  const { t } = useTranslation();
  const { content, expiresAt, memoryByteCount } = loadedKey;
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3 rounded-card bg-card px-4 py-3">
      <View className="min-w-[35%]">
        {expiresAt === null ? (
          <Figure label={t("keyDetail.figures.ttl")} value={t("keyDetail.figures.noExpiry")} />
        ) : (
          <Countdown openKey={openKey} expiresAt={expiresAt} />
        )}
      </View>
      {memoryByteCount !== null && (
        <Figure label={t("keyDetail.figures.memory")} value={formatByteSize(memoryByteCount)} />
      )}
      {content.type === "string" && (
        <Figure
          label={t("keyDetail.figures.length")}
          value={formatByteSize(content.value.length)}
        />
      )}
      {isCollection(content) && (
        <Figure
          label={t(`keyDetail.types.${content.type}.length`)}
          value={formatCount(content.length)}
        />
      )}
    </View>
  );
};
