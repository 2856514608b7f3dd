import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { formatOptional, formatUptime } from "components/screens/MonitorScreen/metricText";
import { Icon } from "components/ui/Icon";
import { ListGroup } from "components/ui/ListGroup";
import { ListRow } from "components/ui/ListRow";
import { Sheet } from "components/ui/Sheet";
import { formatByteSize } from "helpers/format";
import type { ServerInfo } from "redis/serverInfo";
import type { ServerSummary } from "services/monitor/metrics";

import { InfoFieldList } from "./InfoFieldList";

interface ServerCardProps {
  summary: ServerSummary;
  info: ServerInfo;
}

export const ServerCard = ({ summary, info }: ServerCardProps): ReactElement => {
  const { t } = useTranslation();
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const formatLimit = (limit: number): string =>
    limit === 0 ? t("monitor.noLimit") : formatByteSize(limit);

  return (
    <>
      <ListGroup>
        <ListRow title={t("monitor.version")} value={formatOptional(summary.version, String)} />
        <ListRow
          title={t("monitor.role")}
          value={formatOptional(summary.role, (role) => t(`monitor.roles.${role}`))}
        />
        <ListRow
          title={t("monitor.uptime")}
          value={formatOptional(summary.uptimeSeconds, formatUptime)}
        />
        <ListRow
          title={t("monitor.memoryLimit")}
          value={formatOptional(summary.memoryLimit, formatLimit)}
        />
        <ListRow
          title={t("monitor.info.title")}
          trailing={<Icon icon={ChevronRight} size={18} color="secondary" />}
          onPress={() => setIsInfoOpen(true)}
        />
      </ListGroup>
      <Sheet
        size="full"
        title={t("monitor.info.title")}
        isOpen={isInfoOpen}
        onClose={() => setIsInfoOpen(false)}
      >
        <InfoFieldList info={info} />
      </Sheet>
    </>
  );
};
