import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "components/ui/Button";
import { ErrorState } from "components/ui/EmptyState";
import { SkeletonRows } from "components/ui/SkeletonRows";
import type { RecordState } from "stores/createRecordStore";

/** Shown instead of a stored list while it loads, or after `loadError`. */
export const RecordFallback = ({
  loadError,
  load,
}: Pick<RecordState<unknown>, "loadError" | "load">): ReactElement => {
  const { t } = useTranslation();
  return loadError ? (
    <ErrorState error={loadError}>
      <Button label={t("common.retry")} onPress={() => void load()} />
    </ErrorState>
  ) : (
    <View className="shrink px-page">
      <SkeletonRows rowCount={4} />
    </View>
  );
};
