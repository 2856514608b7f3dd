import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Footer } from "components/layout/Footer";
import type { Conflict } from "components/screens/KeyEditorScreen/hooks/useValueEditor";
import { Banner } from "components/ui/Banner";
import { Button } from "components/ui/Button";
import { ButtonRow } from "components/ui/ButtonRow";
import { Chip } from "components/ui/Chip";
import { Text } from "components/ui/Text";
import type { Tone } from "config/theme";
import { EMPTY_BYTES } from "helpers/bytes";
import { useIsConnected } from "hooks/useSession";
import { describeError } from "i18n/describeError";
import { type BulkString, getRetainedBytes } from "redis/reply";
import { isComplete } from "services/keyEditing/keyElements";
import { getDifferenceExcerpt } from "services/keyEditing/valueDifference";

interface VersionCardProps {
  title: string;
  tone: Tone;
  value: BulkString | null;
  otherValue: BulkString | null;
}

/** One of the two values, with the part that differs from the other highlighted. */
const VersionCard = ({ title, tone, value, otherValue }: VersionCardProps): ReactElement => {
  const { t } = useTranslation();
  const { before, changed, after } = useMemo(
    () =>
      getDifferenceExcerpt(
        getRetainedBytes(value ?? EMPTY_BYTES),
        getRetainedBytes(otherValue ?? EMPTY_BYTES),
      ),
    [value, otherValue],
  );
  return (
    <View role="group" aria-label={title} className="gap-2 rounded-card bg-card p-4">
      <Text variant="label" color={tone}>
        {title}
      </Text>
      {value === null || value === "" ? (
        <Text variant="small" color="secondary">
          {t(value === null ? "keyDetail.conflict.removed" : "keyDetail.emptyValue")}
        </Text>
      ) : (
        <Text variant="data">
          {before}
          <Text variant="data" color={tone} className={`bg-${tone}-tint`}>
            {changed}
          </Text>
          {after}
        </Text>
      )}
    </View>
  );
};

interface ConflictViewProps {
  conflict: Conflict;
  subject: ReactElement;
  isSaving: boolean;
  onReload: () => void;
  onOverwrite: () => void;
  onKeepEditing: () => void;
}

export const ConflictView = (props: ConflictViewProps): ReactElement => {
  const { error, serverValue, ownValue } = props.conflict;
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const canOverwrite = serverValue === null || isComplete(serverValue);
  return (
    <>
      <ScrollView contentContainerClassName="gap-3 px-page pb-3 pt-1">
        {props.subject}
        <Banner tone="amber" icon={GitCompareArrows} {...describeError(error)} />
        <VersionCard
          title={t("keyDetail.conflict.serverValue")}
          tone="amber"
          value={serverValue}
          otherValue={ownValue}
        />
        <VersionCard
          title={t("keyDetail.conflict.ownValue")}
          tone="violet"
          value={ownValue}
          otherValue={serverValue}
        />
        <Chip
          label={t("keyDetail.conflict.keepEditing")}
          onPress={props.onKeepEditing}
          className="self-center"
        />
      </ScrollView>
      <Footer>
        <Text variant="small" color="secondary" className="text-center">
          {t(canOverwrite ? "keyDetail.conflict.explanation" : "keyDetail.conflict.tooLarge")}
        </Text>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t("keyDetail.reload")}
            isDisabled={props.isSaving}
            onPress={props.onReload}
          />
          <Button
            variant="danger"
            label={t("keyDetail.conflict.overwrite")}
            isLoading={props.isSaving}
            isDisabled={!canOverwrite || !isConnected}
            onPress={props.onOverwrite}
          />
        </ButtonRow>
      </Footer>
    </>
  );
};
