import ShieldAlert from "lucide-react-native/icons/shield-alert";
import moment from "moment";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "components/ui/Button";
import { ButtonRow } from "components/ui/ButtonRow";
import { Sheet } from "components/ui/Sheet";
import { formatAddress } from "helpers/format";
import type { TrustedHost } from "services/transport/trustedHosts";
import type { HostKeyPrompt } from "stores/sshPromptStore";

import { HostKeyCard } from "./HostKeyCard";

interface ChangedHostKeySheetProps {
  prompt: HostKeyPrompt;
  trustedHost: TrustedHost;
  isOpen: boolean;
}

/** The refusal sits where the first-use sheet has Trust, so that a tap from habit is safe. */
export const ChangedHostKeySheet = ({
  prompt,
  trustedHost,
  isOpen,
}: ChangedHostKeySheetProps): ReactElement => {
  const { t } = useTranslation();
  const { host, port, presentedKey } = prompt.question;
  const date = moment(trustedHost.trustedAt).format("ll");
  return (
    <Sheet
      isOpen={isOpen}
      onClose={prompt.decline}
      icon={ShieldAlert}
      tone="red"
      title={t("ssh.changedHostKey.title")}
      subtitle={t("ssh.changedHostKey.message", { address: formatAddress(host, port) })}
    >
      <View className="gap-2">
        <HostKeyCard label={t("ssh.changedHostKey.trustedKey", { date })} hostKey={trustedHost} />
        <HostKeyCard
          variant="warning"
          label={t("ssh.changedHostKey.presentedKey")}
          hostKey={presentedKey}
        />
      </View>
      <ButtonRow>
        <Button
          variant="dangerSecondary"
          label={t("ssh.changedHostKey.accept")}
          onPress={prompt.accept}
        />
        <Button label={t("ssh.changedHostKey.decline")} onPress={prompt.decline} />
      </ButtonRow>
    </Sheet>
  );
};
