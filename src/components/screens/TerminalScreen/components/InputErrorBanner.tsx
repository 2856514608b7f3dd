import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useTerminal } from "components/screens/TerminalScreen/hooks/useTerminal";
import { Chip } from "components/ui/Chip";
import { Icon } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import { isCorrectionCode } from "redis/cli/corrections";
import { type InputError, correctInput } from "redis/cli/parseInput";

/** Says why the draft was not sent, in place of the shortcuts. */
export const InputErrorBanner = ({ error }: { error: InputError }): ReactElement => {
  const { t } = useTranslation();
  const text = useTerminal((state) => state.draft.text);
  const setDraft = useTerminal((state) => state.setDraft);
  const { code, lineNumber } = error;
  const message = t(`terminal.inputErrors.${code}`);

  return (
    <View className="min-h-11 items-start justify-center px-page">
      <View role="alert" className="flex-row items-center gap-2 py-1.5">
        <Icon icon={CircleAlert} size={16} color="red" />
        <Text variant="small" color="red" className="shrink">
          {text.includes("\n") ? t("terminal.input.errorInLine", { lineNumber, message }) : message}
        </Text>
      </View>
      {isCorrectionCode(code) && (
        <Chip
          tone="violet"
          label={t(`terminal.corrections.${code}`)}
          onPress={() => setDraft(correctInput(text))}
        />
      )}
    </View>
  );
};
