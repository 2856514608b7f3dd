import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatKeyName } from "components/keyEditing/keyNameText";
import { useBulkDelete } from "components/screens/KeyBrowserScreen/hooks/useKeyBrowser";
import { Banner } from "components/ui/Banner";
import { ConfirmationSheet } from "components/ui/ConfirmationSheet";
import { Text } from "components/ui/Text";
import { getKeyTypeAppearance } from "components/ui/keyTypeAppearance";
import { useConnection } from "hooks/useSession";
import type { DeletePlan } from "stores/bulkDeleteStore";

import { KeyName } from "./KeyName";

const SAMPLE_SIZE = 5;

const KeySample = ({ plan }: { plan: DeletePlan }): ReactElement => {
  const { t } = useTranslation();
  const otherKeyCount = plan.names.length - SAMPLE_SIZE;
  return (
    <>
      <View className="gap-0.5 rounded-card bg-card px-4 py-3">
        {plan.names.slice(0, SAMPLE_SIZE).map((name) => (
          <KeyName key={name} name={name} />
        ))}
        {otherKeyCount > 0 && (
          <Text variant="small" color="secondary">
            {t("keyBrowser.bulkDelete.moreKeys", { count: otherKeyCount })}
          </Text>
        )}
      </View>
      {plan.isPartial && <Banner tone="amber" title={t("keyBrowser.bulkDelete.partial")} />}
    </>
  );
};

export const DeleteConfirmation = ({ plan }: { plan: DeletePlan }): ReactElement => {
  const { t } = useTranslation();
  const { name: connection } = useConnection();
  const { confirm, cancel } = useBulkDelete();

  const getMessage = ({ query, databaseIndex: index }: DeletePlan): string => {
    if (!query) {
      return t("keyBrowser.bulkDelete.selectedMessage", { index, connection });
    }
    const values = { index, connection, pattern: formatKeyName(query.pattern) };
    const type = query.type && getKeyTypeAppearance(query.type).label;
    return type
      ? t("keyBrowser.bulkDelete.matchingTypeMessage", { ...values, type })
      : t("keyBrowser.bulkDelete.matchingMessage", values);
  };

  return (
    <ConfirmationSheet
      request={{
        title: t("keyBrowser.bulkDelete.title", { count: plan.names.length }),
        message: getMessage(plan),
        confirmLabel: t("common.delete"),
        requiredText: plan.needsTypedConfirmation
          ? t("keyBrowser.bulkDelete.requiredText")
          : undefined,
        details: <KeySample plan={plan} />,
      }}
      onAnswer={(isConfirmed) => (isConfirmed ? void confirm() : cancel())}
    />
  );
};
