import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { formatUptime } from "components/screens/MonitorScreen/metricText";
import { Badge } from "components/ui/Badge";
import { Chip } from "components/ui/Chip";
import { useSessionStores } from "hooks/useSession";
import type { ServerSummary } from "services/monitor/metrics";

const ROLE_TONES = { primary: "gray", replica: "blue", disconnectedReplica: "red" } as const;

export const MonitorToolbar = ({ summary }: { summary: ServerSummary }): ReactElement => {
  const { t } = useTranslation();
  const { monitor } = useSessionStores();
  const isPaused = useStore(monitor, (state) => state.isPaused);
  const { version, role, uptimeSeconds } = summary;

  return (
    <View className="flex-row items-center gap-2 px-page pb-2">
      <View className="flex-1 flex-row flex-wrap gap-1.5">
        {version !== undefined && <Badge label={version} />}
        {role && <Badge tone={ROLE_TONES[role]} label={t(`monitor.roles.${role}`)} />}
        {uptimeSeconds !== undefined && (
          <Badge label={t("monitor.uptimeBadge", { duration: formatUptime(uptimeSeconds) })} />
        )}
      </View>
      <Chip
        icon={isPaused ? Play : Pause}
        tone={isPaused ? "amber" : undefined}
        label={t(isPaused ? "monitor.resume" : "monitor.pause")}
        onPress={() => monitor.getState().setPaused(!isPaused)}
      />
    </View>
  );
};
