import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactElement, type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "components/ui/IconButton";
import { Text } from "components/ui/Text";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useConnection, useSessionStatus } from "hooks/useSession";
import { SessionStoresContext } from "providers/contexts";

const SessionCaption = (): ReactElement => {
  const { t } = useTranslation();
  const { name, color } = useConnection();
  const currentDb = useSessionStatus((status) => status.currentDb);
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={`size-2.5 rounded-[3px] bg-${color}-solid`} />
      <Text variant="caption" color="secondary" numberOfLines={1} className="shrink">
        {name}
      </Text>
      <Text variant="caption" color="secondary">
        {`· ${t("common.database", { index: currentDb })}`}
      </Text>
    </View>
  );
};

export const BackButton = ({ onPress }: { onPress: () => void }): ReactElement => {
  const { t } = useTranslation();
  return (
    <IconButton icon={ChevronLeft} color="primary" label={t("common.back")} onPress={onPress} />
  );
};

interface ScreenHeaderProps {
  title: string;
  /** One `IconButton` at the end of the header. */
  action?: ReactNode;
}

/** Back, a title and one action. Inside a session it also names the connection and the DB. */
export const ScreenHeader = ({ title, action }: ScreenHeaderProps): ReactElement => {
  const navigation = useAppNavigation();
  const isInSession = useContext(SessionStoresContext) !== undefined;
  return (
    <View className="min-h-14 flex-row items-center px-1.5 py-1">
      <BackButton onPress={() => navigation.goBack()} />
      <View className="flex-1 items-center">
        <Text variant="bodyStrong" role="heading" numberOfLines={1} className="max-w-full">
          {title}
        </Text>
        {isInSession && <SessionCaption />}
      </View>
      <View className="min-w-11">{action}</View>
    </View>
  );
};
