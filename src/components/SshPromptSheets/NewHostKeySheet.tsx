import ShieldQuestionMark from "lucide-react-native/icons/shield-question-mark";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "components/ui/Button";
import { ButtonRow } from "components/ui/ButtonRow";
import { Sheet } from "components/ui/Sheet";
import { Text } from "components/ui/Text";
import { formatAddress } from "helpers/format";
import type { HostKeyPrompt } from "stores/sshPromptStore";

import { HostKeyCard } from "./HostKeyCard";

interface NewHostKeySheetProps {
  prompt: HostKeyPrompt;
  isOpen: boolean;
}

export const NewHostKeySheet = ({ prompt, isOpen }: NewHostKeySheetProps): ReactElement => {
  const { t } = useTranslation();
  const { host, port, presentedKey } = prompt.question;
  // OpenSSH names each host key file after its algorithm: ed25519, ecdsa or rsa.
  const [algorithm = ""] = presentedKey.keyType.toLowerCase().split(" ");
  return (
    <Sheet
      isOpen={isOpen}
      onClose={prompt.decline}
      icon={ShieldQuestionMark}
      title={t("ssh.newHostKey.title")}
      subtitle={t("ssh.newHostKey.message", { address: formatAddress(host, port) })}
    >
      <HostKeyCard label={t("ssh.fingerprint.label")} hostKey={presentedKey} />
      <View className="gap-1">
        <Text variant="small" color="secondary">
          {t("ssh.newHostKey.hint")}
        </Text>
        <Text variant="dataSmall" color="secondary" selectable>
          {t("ssh.newHostKey.command", { algorithm })}
        </Text>
      </View>
      <ButtonRow>
        <Button variant="secondary" label={t("common.cancel")} onPress={prompt.decline} />
        <Button label={t("ssh.newHostKey.accept")} onPress={prompt.accept} />
      </ButtonRow>
    </Sheet>
  );
};
