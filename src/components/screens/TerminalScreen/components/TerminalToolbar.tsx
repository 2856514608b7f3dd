import Eraser from "lucide-react-native/icons/eraser";
import History from "lucide-react-native/icons/history";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useShareEntries } from "components/screens/TerminalScreen/hooks/useShareEntries";
import { useTerminal } from "components/screens/TerminalScreen/hooks/useTerminal";
import { Chip } from "components/ui/Chip";
import { IconButton } from "components/ui/IconButton";
import { useAppNavigation } from "hooks/useAppNavigation";

export const TerminalToolbar = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const entries = useTerminal((state) => state.entries);
  const clearScrollback = useTerminal((state) => state.clearScrollback);
  const shareEntries = useShareEntries();
  const isEmpty = entries.length === 0;

  return (
    <View className="flex-row items-center pl-page pr-4">
      <Chip
        icon={History}
        label={t("terminal.history")}
        onPress={() => navigation.navigate("History")}
      />
      <View className="flex-1" />
      <IconButton
        variant="filled"
        icon={Share}
        label={t("terminal.export")}
        isDisabled={isEmpty}
        onPress={() => shareEntries(entries)}
      />
      <IconButton
        variant="filled"
        icon={Eraser}
        label={t("terminal.clear")}
        isDisabled={isEmpty}
        onPress={clearScrollback}
      />
    </View>
  );
};
