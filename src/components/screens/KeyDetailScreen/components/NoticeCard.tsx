import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "components/ui/Icon";
import { Text } from "components/ui/Text";

interface NoticeCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Takes the place of a key's content where there is none to show. */
export const NoticeCard = ({ icon, title, message }: NoticeCardProps): ReactElement => (
  <View className="items-center gap-1 rounded-card bg-card px-6 py-7">
    <Icon icon={icon} size={24} color="secondary" />
    <Text variant="bodyStrong" className="mt-1 text-center">
      {title}
    </Text>
    <Text variant="small" color="secondary" className="text-center">
      {message}
    </Text>
  </View>
);
