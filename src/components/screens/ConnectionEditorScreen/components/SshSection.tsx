import Route from "lucide-react-native/icons/route";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useConnectionForm } from "components/screens/ConnectionEditorScreen/hooks/useConnectionForm";
import { ListGroup } from "components/ui/ListGroup";
import { SegmentedControl } from "components/ui/SegmentedControl";
import type { Connection } from "services/connections/connection";

import { AddressFields } from "./AddressFields";
import { FormTextField, FormToggleRow } from "./FormFields";
import { PrivateKeyFields } from "./PrivateKeyFields";
import { SecretField } from "./SecretField";

const AUTH_METHODS = ["key", "password"] as const;

interface SshSectionProps {
  connection?: Connection;
}

const SshFields = ({ connection }: SshSectionProps): ReactElement => {
  const { t } = useTranslation();
  const { control } = useConnectionForm();
  const { value: authMethod, onChange } = useController({ control, name: "sshAuth" }).field;
  return (
    <>
      <AddressFields hostField="sshHost" portField="sshPort" />
      <FormTextField name="sshUser" />
      <SegmentedControl
        label={t("editor.fields.sshAuth")}
        options={AUTH_METHODS.map((value) => ({
          value,
          label: t(`editor.sshAuthOptions.${value}`),
        }))}
        value={authMethod}
        onChange={onChange}
      />
      {authMethod === "key" ? (
        <PrivateKeyFields kind="ssh" savedKey={connection?.sshKey} />
      ) : (
        <SecretField name="sshPassword" keepsField="keepsSshPassword" />
      )}
    </>
  );
};

export const SshSection = ({ connection }: SshSectionProps): ReactElement => {
  const { t } = useTranslation();
  const isEnabled = useWatch({ control: useConnectionForm().control, name: "sshEnabled" });
  const disabledHint = connection?.hasSshSecret ? t("editor.hints.sshSecretRemoved") : undefined;
  return (
    <>
      <ListGroup>
        <FormToggleRow
          name="sshEnabled"
          icon={Route}
          subtitle={isEnabled ? t("editor.hints.sshTarget") : disabledHint}
        />
      </ListGroup>
      {isEnabled && <SshFields connection={connection} />}
    </>
  );
};
