import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { formatPayloadPreview } from "components/screens/PubSubScreen/messageText";
import { useApplyTemplate } from "components/screens/TemplatesScreen/hooks/useApplyTemplate";
import { IconButton } from "components/ui/IconButton";
import { Text } from "components/ui/Text";
import { encodeUtf8 } from "helpers/bytes";
import { useAppNavigation } from "hooks/useAppNavigation";
import type { MessageTemplate } from "services/pubSub/templates";

export const TemplateCard = ({ template }: { template: MessageTemplate }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const applyTemplate = useApplyTemplate();
  const { id, name, channel, payload } = template;

  return (
    <View className="px-page pb-2">
      <View className="overflow-hidden rounded-card bg-card">
        <Pressable
          role="button"
          aria-label={t("pubSub.templates.use", { name })}
          onPress={() => applyTemplate(template)}
          className="gap-1 px-4 py-3 active:bg-pressed"
        >
          <Text variant="bodyStrong" numberOfLines={1} className="pr-8">
            {name}
          </Text>
          <Text variant="data" color="violet" numberOfLines={1} ellipsizeMode="middle">
            {channel}
          </Text>
          <Text variant="data" color="secondary" numberOfLines={1}>
            {formatPayloadPreview(encodeUtf8(payload)) || t("pubSub.feed.emptyPayload")}
          </Text>
        </Pressable>
        <View className="absolute right-0.5 top-0.5">
          <IconButton
            icon={Pencil}
            label={t("pubSub.templates.edit", { name })}
            onPress={() => navigation.navigate("TemplateEditor", { templateId: id })}
          />
        </View>
      </View>
    </View>
  );
};
