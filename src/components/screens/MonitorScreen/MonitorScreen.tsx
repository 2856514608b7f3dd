import { useFocusEffect } from "@react-navigation/native";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "components/ui/Banner";
import { Button } from "components/ui/Button";
import { EmptyState } from "components/ui/EmptyState";
import { hasErrorCode } from "helpers/AppError";
import { formatByteSize } from "helpers/format";
import { useSessionStores } from "hooks/useSession";
import { describeError } from "i18n/describeError";
import type { ErrorText } from "i18n/errorText";
import { i18n } from "i18n/i18n";
import { summarizeServer } from "services/monitor/metrics";
import { isInfoRefused } from "stores/monitorStore";

import { ChartCard } from "./components/ChartCard";
import { KeyCountsCard } from "./components/KeyCountsCard";
import { MetricCards } from "./components/MetricCards";
import { MonitorToolbar } from "./components/MonitorToolbar";
import { ServerCard } from "./components/ServerCard";

const describeRefusal = (error: unknown): ErrorText => {
  const cause = hasErrorCode(error, "noPermission") ? "noPermission" : "unknownCommand";
  return { title: i18n.t("monitor.refused.title"), message: i18n.t(`monitor.refused.${cause}`) };
};

export const MonitorScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { info, error, startSampling, retry } = useStore(useSessionStores().monitor);
  const summary = summarizeServer(info ?? new Map());
  const { memoryLimit } = summary;
  const isRefused = isInfoRefused(error);
  useFocusEffect(startSampling);

  if (isRefused && !info) {
    return (
      <EmptyState icon={LockKeyhole} tone="red" {...describeRefusal(error)}>
        <Button label={t("common.retry")} onPress={retry} />
      </EmptyState>
    );
  }
  return (
    <View className="flex-1">
      {error && (
        <Banner
          tone="red"
          {...(isRefused ? describeRefusal(error) : describeError(error))}
          // After any other error, sampling continues by itself.
          action={isRefused ? { label: t("common.retry"), onPress: retry } : undefined}
          className="mx-page mb-2"
        />
      )}
      <MonitorToolbar summary={summary} />
      <ScrollView contentContainerClassName="gap-3 px-page pb-5">
        <ChartCard title={t("monitor.opsPerSec")} metric="opsPerSec" unit="count" tone="violet" />
        <ChartCard
          title={t("monitor.usedMemory")}
          metric="usedMemory"
          unit="bytes"
          tone="cyan"
          suffix={
            memoryLimit ? t("monitor.ofLimit", { limit: formatByteSize(memoryLimit) }) : undefined
          }
        />
        <MetricCards summary={summary} />
        {info && (
          <>
            <KeyCountsCard keyCounts={summary.keyCounts} />
            <ServerCard summary={summary} info={info} />
          </>
        )}
      </ScrollView>
    </View>
  );
};
