import Bookmark from "lucide-react-native/icons/bookmark";
import Eye from "lucide-react-native/icons/eye";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "components/ui/Button";
import { Chip } from "components/ui/Chip";
import { Icon } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import { TextField, type TextFieldProps } from "components/ui/TextField";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useIsConnected, useSessionStores } from "hooks/useSession";

import { PublishOutcome } from "./PublishOutcome";

export const ReadOnlyNote = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5 border-t border-divider bg-sheet px-page py-3">
      <Icon icon={Eye} size={16} color="blue" />
      <Text variant="small" color="secondary" className="flex-1">
        {t("pubSub.publish.readOnly")}
      </Text>
    </View>
  );
};

export const PublishPanel = (
  focusHandlers: Pick<TextFieldProps, "onFocus" | "onBlur">,
): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { pubSub } = useSessionStores();
  const { editPublishDraft, publish } = pubSub.getState();
  const { channel, payload } = useStore(pubSub, (state) => state.publishDraft);
  const status = useStore(pubSub, (state) => state.publishStatus);
  const isConnected = useIsConnected();

  return (
    <View className="gap-2 border-t border-divider bg-sheet px-page pb-2 pt-3">
      <View className="flex-row items-center gap-2">
        <TextField
          {...focusHandlers}
          className="flex-1"
          label={t("pubSub.publish.channel")}
          labelPosition="hidden"
          placeholder={t("pubSub.publish.channel")}
          value={channel}
          onChangeText={(text) => editPublishDraft({ channel: text })}
          returnKeyType="done"
        />
        <Chip
          icon={Bookmark}
          label={t("pubSub.publish.templates")}
          onPress={() => navigation.navigate("Templates")}
        />
      </View>
      <View className="flex-row items-end gap-2">
        <TextField
          {...focusHandlers}
          className="flex-1"
          label={t("pubSub.publish.payload")}
          labelPosition="hidden"
          placeholder={t("pubSub.publish.payload")}
          value={payload}
          onChangeText={(text) => editPublishDraft({ payload: text })}
          multiline
          height="line"
        />
        <Button
          label={t("pubSub.publish.submit")}
          isLoading={status.kind === "publishing"}
          isDisabled={!isConnected || channel === ""}
          onPress={() => {
            Keyboard.dismiss();
            void publish();
          }}
        />
      </View>
      <PublishOutcome status={status} />
    </View>
  );
};
