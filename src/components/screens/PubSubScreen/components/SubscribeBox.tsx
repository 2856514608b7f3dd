import { clsx } from "clsx";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View, useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import { Button } from "components/ui/Button";
import { IconButton } from "components/ui/IconButton";
import { Text } from "components/ui/Text";
import { TextField, type TextFieldProps } from "components/ui/TextField";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useIsConnected, useSessionStores } from "hooks/useSession";

/** Below this width in points, a labelled button would leave the field too narrow to read. */
const MIN_WIDTH_FOR_BUTTON_LABEL = 370;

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
  const { width, fontScale } = useWindowDimensions();
  const kind = isPattern ? "pattern" : "channel";
  const buttonProps = {
    label: t("pubSub.subscribe.submit"),
    isDisabled: !isConnected || name === "" || subscription.isRunning,
    onPress: subscription.run,
  };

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
      {width / fontScale < MIN_WIDTH_FOR_BUTTON_LABEL ? (
        <IconButton {...buttonProps} variant="accent" icon={Plus} />
      ) : (
        <Button {...buttonProps} variant="secondary" isLoading={subscription.isRunning} />
      )}
    </View>
  );
};
