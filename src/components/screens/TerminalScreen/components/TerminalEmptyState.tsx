import SquareTerminal from "lucide-react-native/icons/square-terminal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useTerminal } from "components/screens/TerminalScreen/hooks/useTerminal";
import { Chip } from "components/ui/Chip";
import { EmptyState } from "components/ui/EmptyState";
import { Text } from "components/ui/Text";
import { useConnection } from "hooks/useSession";
import { STARTER_COMMANDS } from "redis/cli/commandNames";

/** "compact" leaves out the icon and the explanation. */
export const TerminalEmptyState = ({ size }: { size: "full" | "compact" }): ReactElement => {
  const { t } = useTranslation();
  const { isReadOnly } = useConnection();
  const setDraft = useTerminal((state) => state.setDraft);

  const starterChips = (
    <View className="flex-row flex-wrap justify-center gap-x-2">
      {STARTER_COMMANDS.map((command) => (
        <Chip key={command} textVariant="data" label={command} onPress={() => setDraft(command)} />
      ))}
    </View>
  );

  return size === "compact" ? (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow justify-center gap-1 px-page py-2"
    >
      <Text variant="bodyStrong" role="heading" className="text-center">
        {t("terminal.empty.title")}
      </Text>
      {starterChips}
    </ScrollView>
  ) : (
    <EmptyState
      icon={SquareTerminal}
      title={t("terminal.empty.title")}
      message={t(isReadOnly ? "terminal.empty.readOnlyMessage" : "terminal.empty.message")}
    >
      {starterChips}
    </EmptyState>
  );
};
