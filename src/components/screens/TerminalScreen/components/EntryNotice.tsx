import Radio from "lucide-react-native/icons/radio";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "components/ui/Banner";
import { Chip } from "components/ui/Chip";
import type { Tone } from "config/theme";
import { hasErrorCode } from "helpers/AppError";
import { useAppNavigation } from "hooks/useAppNavigation";
import { describeError } from "i18n/describeError";
import { TerminalError } from "services/terminal/TerminalError";

const getTone = (error: Error): Tone => {
  if (hasErrorCode(error, "stopped", "blockingTimeout", "connectionReset", "linesSkipped")) {
    return "gray";
  }
  return error instanceof TerminalError ? "amber" : "red";
};

/** What Keyloft says about a command, set apart from what the server replied. */
export const EntryNotice = ({ error }: { error: Error }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="gap-1 py-2.5">
      <Banner tone={getTone(error)} {...describeError(error)} />
      {hasErrorCode(error, "subscription", "monitor") && (
        <Chip
          icon={Radio}
          label={t("terminal.entry.openPubSub")}
          onPress={() => navigation.navigate("PubSub")}
          className="self-start"
        />
      )}
    </View>
  );
};
