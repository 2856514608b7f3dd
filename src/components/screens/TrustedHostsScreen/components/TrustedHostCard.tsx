import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import moment from "moment";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Fingerprint } from "components/Fingerprint";
import { IconTile } from "components/ui/Icon";
import { IconButton } from "components/ui/IconButton";
import { Text } from "components/ui/Text";
import { formatAddress } from "helpers/format";
import { useAppStores } from "hooks/useAppStores";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useConfirm } from "hooks/useConfirm";
import { useToast } from "hooks/useToast";
import type { TrustedHost } from "services/transport/trustedHosts";

export const TrustedHostCard = ({ trustedHost }: { trustedHost: TrustedHost }): ReactElement => {
  const { t } = useTranslation();
  const { hostKeys } = useAppStores();
  const confirm = useConfirm();
  const toast = useToast();
  const { host, port, keyType, fingerprint, trustedAt } = trustedHost;
  const address = formatAddress(host, port);

  const removal = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t("ssh.trustedHosts.confirmRemove.title"),
      message: t("ssh.trustedHosts.confirmRemove.message", { address }),
      confirmLabel: t("ssh.trustedHosts.confirmRemove.confirm"),
    });
    if (isConfirmed) {
      await hostKeys.removeHost(trustedHost);
      toast.showSuccess(t("ssh.trustedHosts.removed"));
    }
  }, toast.showError);

  return (
    <View className="mx-page mb-3 rounded-card bg-card">
      <View className="mx-4 flex-row items-center gap-3 border-b border-divider py-3">
        <IconTile icon={ShieldCheck} tone="green" />
        <View className="flex-1">
          <Text variant="bodyStrong">{host}</Text>
          <Text variant="caption" color="secondary">
            {t("ssh.trustedHosts.port", { port })}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center py-3 pl-4 pr-1">
        <View className="flex-1 gap-1">
          <Text variant="captionStrong" color="secondary">
            {t("ssh.trustedHosts.key", { keyType, date: moment(trustedAt).format("ll") })}
          </Text>
          <Fingerprint value={fingerprint} />
        </View>
        <IconButton
          icon={Trash}
          label={t("ssh.trustedHosts.remove", { address })}
          onPress={removal.run}
        />
      </View>
    </View>
  );
};
