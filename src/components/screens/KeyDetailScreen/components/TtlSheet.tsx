import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { DraftErrorBanner } from "components/keyEditing/DraftErrorBanner";
import { TtlField } from "components/keyEditing/TtlField";
import { useSheetWrite } from "components/screens/KeyDetailScreen/hooks/useSheetWrite";
import { Button } from "components/ui/Button";
import { ButtonRow } from "components/ui/ButtonRow";
import { Sheet } from "components/ui/Sheet";
import { Text } from "components/ui/Text";
import { formatDuration } from "helpers/format";
import { useClock } from "hooks/useClock";
import { useToast } from "hooks/useToast";
import { type TtlInput, parseTtlInput } from "services/keyEditing/inputRules";

import type { KeySheetProps } from "./keySheetProps";

const CurrentTtl = ({ expiresAt }: { expiresAt: number | null }): ReactElement => {
  const { t } = useTranslation();
  const now = useClock();
  return (
    <Text color="secondary" figures="tabular" className="-mt-3">
      {expiresAt === null
        ? t("keyDetail.ttl.neverExpires")
        : t("keyDetail.ttl.expiresIn", { duration: formatDuration(expiresAt - now) })}
    </Text>
  );
};

const TtlForm = ({ openKey, isOpen, onClose }: KeySheetProps): ReactElement => {
  const { t } = useTranslation();
  const toast = useToast();
  const key = useStore(openKey.state, (state) => state.key);
  const [input, setInput] = useState<TtlInput>({ amount: "", unit: "s" });
  const [inputError, setInputError] = useState<string>();

  const saving = useSheetWrite(isOpen, async (ttlSeconds: number | null) => {
    await openKey.setTtl(ttlSeconds);
    toast.showSuccess(t(ttlSeconds === null ? "keyDetail.ttl.removed" : "keyDetail.ttl.saved"));
    onClose();
  });

  const submitTtl = (): void => {
    const parsed = parseTtlInput(input);
    setInputError(parsed.error);
    if (parsed.error === undefined) {
      saving.run(parsed.value);
    }
  };

  return (
    <>
      {key && <CurrentTtl expiresAt={key.expiresAt} />}
      <TtlField
        label={t("keyDetail.ttl.amount")}
        hint={t("keyDetail.ttl.hint")}
        value={input}
        onChange={(newInput) => {
          setInput(newInput);
          setInputError(undefined);
        }}
        onSubmitEditing={submitTtl}
        error={inputError}
      />
      <DraftErrorBanner error={saving.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("keyDetail.ttl.persist")}
          isDisabled={saving.isRunning}
          onPress={() => saving.run(null)}
        />
        <Button label={t("common.save")} isLoading={saving.isRunning} onPress={submitTtl} />
      </ButtonRow>
    </>
  );
};

export const TtlSheet = (props: KeySheetProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t("keyDetail.ttl.title")}>
      <TtlForm {...props} />
    </Sheet>
  );
};
