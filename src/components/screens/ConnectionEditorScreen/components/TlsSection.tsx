import ChevronDown from "lucide-react-native/icons/chevron-down";
import FileBadge from "lucide-react-native/icons/file-badge";
import Lock from "lucide-react-native/icons/lock";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldOff from "lucide-react-native/icons/shield-off";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useConnectionForm } from "components/screens/ConnectionEditorScreen/hooks/useConnectionForm";
import { Icon } from "components/ui/Icon";
import { ListGroup } from "components/ui/ListGroup";
import { ListRow } from "components/ui/ListRow";
import type { Connection } from "services/connections/connection";

import { FormTextField, FormToggleRow } from "./FormFields";
import { PemField } from "./PemField";
import { PrivateKeyFields } from "./PrivateKeyFields";

const TlsOptionFields = (): ReactElement => {
  const { t } = useTranslation();
  const [certificate, key] = useWatch({
    control: useConnectionForm().control,
    name: ["tlsClientCertificate", "tlsClientKey"],
  });
  return (
    <>
      <FormTextField
        name="tlsServerName"
        inputMode="url"
        placeholder={t("editor.placeholders.serverName")}
      />
      <PemField name="tlsCaBundle" hint={t("editor.hints.tlsCaBundle")} />
      <PemField name="tlsClientCertificate" hint={t("editor.hints.tlsClientCertificate")} />
      {(certificate !== "" || key !== "") && <PrivateKeyFields kind="tls" />}
    </>
  );
};

export const TlsSection = ({ connection }: { connection?: Connection }): ReactElement => {
  const { t } = useTranslation();
  const [isEnabled, isVerified] = useWatch({
    control: useConnectionForm().control,
    name: ["tlsEnabled", "tlsVerify"],
  });
  const [areOptionsShown, setAreOptionsShown] = useState(
    Boolean(
      connection?.tlsServerName ?? connection?.tlsCaBundle ?? connection?.tlsClientCertificate,
    ),
  );

  return (
    <>
      <ListGroup>
        <FormToggleRow
          name="tlsEnabled"
          icon={Lock}
          subtitle={
            !isEnabled && connection?.hasTlsKey ? t("editor.hints.tlsKeyRemoved") : undefined
          }
        />
        {isEnabled && (
          <FormToggleRow
            name="tlsVerify"
            icon={isVerified ? ShieldCheck : ShieldOff}
            subtitle={isVerified ? undefined : t("editor.hints.unverified")}
          />
        )}
        {isEnabled && !areOptionsShown && (
          <ListRow
            icon={FileBadge}
            title={t("editor.tlsOptions")}
            trailing={<Icon icon={ChevronDown} color="secondary" />}
            onPress={() => setAreOptionsShown(true)}
          />
        )}
      </ListGroup>
      {isEnabled && areOptionsShown && <TlsOptionFields />}
    </>
  );
};
