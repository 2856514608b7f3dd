import { clsx } from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "components/ui/Button";
import { Text } from "components/ui/Text";
import { TextField, type TextFieldProps } from "components/ui/TextField";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useIsConnected, useSessionStores } from "hooks/useSession";

interface PatternToggleProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const PatternToggle = ({ isOn, onChange }: PatternToggleProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Pressable
      role="switch"
      aria-label={t("pubSub.subscribe.pattern")}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-11 justify-center pr-2 active:opacity-60"
    >
      <View
        className={clsx(
          "rounded-full border px-2 py-[3px]",
          isOn ? "border-accent bg-accent" : "border-border bg-sheet",
        )}
      >
        <Text variant="captionStrong" color={isOn ? "on-accent" : "secondary"}>
          {t("pubSub.subscribe.pattern")}
        </Text>
      </View>
    </Pressable>
  );
};

export const SubscribeBox = (
  focusHandlers: Pick<TextFieldProps, "onFocus" | "onBlur">,
): ReactElement => {
  const { t } = useTranslation();
  const { pubSub } = useSessionStores();
  const { editSubscribeDraft, subscribe } = pubSub.getState();
  const { name, isPattern } = useStore(pubSub, (state) => state.subscribeDraft);
  const isConnected = useIsConnected();
  const subscription = useAsyncAction(subscribe);
  const kind = isPattern ? "pattern" : "channel";

  return (
    <View className="flex-row items-center gap-2 px-page">
      <TextField
        {...focusHandlers}
        className="flex-1"
        label={t(`pubSub.subscribe.${kind}Label`)}
        labelPosition="hidden"
        placeholder={t(`pubSub.subscribe.${kind}Placeholder`)}
        value={name}
        onChangeText={(text) => editSubscribeDraft({ name: text })}
        returnKeyType="go"
        onSubmitEditing={() => subscription.run()}
        trailing={
          <PatternToggle
            isOn={isPattern}
            onChange={(isOn) => editSubscribeDraft({ isPattern: isOn })}
          />
        }
      />
      <Button
        variant="secondary"
        label={t("pubSub.subscribe.submit")}
        isLoading={subscription.isRunning}
        isDisabled={!isConnected || name === ""}
        onPress={subscription.run}
      />
    </View>
  );
};
