import moment from "moment";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SegmentedControl } from "components/ui/SegmentedControl";
import { Text } from "components/ui/Text";
import { TextField, type TextFieldProps } from "components/ui/TextField";
import { useClock } from "hooks/useClock";
import { TTL_UNITS, type TtlInput, parseTtlInput } from "services/keyEditing/inputRules";

const ExpiryPreview = ({ ttlSeconds }: { ttlSeconds: number }): ReactElement => {
  const { t } = useTranslation();
  const now = useClock();
  const formats = t("keyDetail.ttl.calendar", { returnObjects: true });
  return (
    <Text variant="small" color="secondary">
      {t("keyDetail.ttl.willExpire", {
        time: moment(now + ttlSeconds * 1000).calendar(now, formats),
      })}
    </Text>
  );
};

interface TtlFieldProps extends Omit<TextFieldProps, "value" | "onChange"> {
  /** Shown in place of the expiry time until the input is valid. */
  hint: string;
  value: TtlInput;
  onChange: (value: TtlInput) => void;
}

/** An amount, its unit, and the time at which such a TTL would end. */
export const TtlField = ({ value, onChange, hint, ...props }: TtlFieldProps): ReactElement => {
  const { t } = useTranslation();
  const ttlSeconds = parseTtlInput(value).value;
  return (
    <View className="gap-3">
      <TextField
        font="text"
        keyboardType="number-pad"
        value={value.amount}
        onChangeText={(amount) => onChange({ ...value, amount })}
        {...props}
      />
      <SegmentedControl
        label={t("keyDetail.ttl.unit")}
        options={TTL_UNITS.map((unit) => ({
          value: unit,
          label: t(`keyDetail.ttl.units.${unit}`),
        }))}
        value={value.unit}
        onChange={(unit) => onChange({ ...value, unit })}
      />
      {ttlSeconds === undefined ? (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      ) : (
        <ExpiryPreview ttlSeconds={ttlSeconds} />
      )}
    </View>
  );
};
