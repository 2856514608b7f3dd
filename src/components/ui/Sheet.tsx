import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from "@gorhom/bottom-sheet";
import type { LucideIcon } from "lucide-react-native";
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View, useWindowDimensions } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconTile } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import { useSheetLayerProps } from "components/ui/useLayerProps";
import { useSheetPresentation } from "components/ui/useSheetPresentation";
import type { Tone } from "config/theme";
import { useConfirmDiscard } from "hooks/useConfirm";
import { IsInSheetContext, SessionStoresContext } from "providers/contexts";

export interface SheetProps {
  isOpen: boolean;
  /** The user closed the sheet. The owner must set `isOpen` to false. */
  onClose: () => void;
  /** The sheet has left the screen. Run follow-up actions, such as a share sheet, here. */
  onDismissed?: () => void;
  title: string;
  subtitle?: string | undefined;
  icon?: LucideIcon | undefined;
  tone?: Tone;
  /** Asks before the backdrop or the back button closes the sheet. */
  hasUnsavedChanges?: boolean;
  /** "content" fits and scrolls `children`. "full" gives them a fixed area, for their own list. */
  size?: "content" | "full";
  /** Mounted only while the sheet is on screen, so their state resets each time it opens. */
  children?: ReactNode;
}

const FULL_SNAP_POINTS = ["92%"];

/** In a shorter window, in points, the icon would push the buttons behind the keyboard. */
const MIN_HEIGHT_FOR_ICON = 600;

const Background = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View pointerEvents="none" style={style} className="rounded-t-3xl bg-sheet" />
);

const Handle = (): ReactElement => (
  <View className="items-center pb-3 pt-2">
    <View className="h-[5px] w-10 rounded-full bg-border" />
  </View>
);

const Backdrop = ({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactElement => {
  const { t } = useTranslation();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 0.6], "clamp"),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t("common.closeSheet")}
        onPress={onPress}
        className="flex-1 bg-[#000]"
      />
    </Animated.View>
  );
};

export const Sheet = (props: SheetProps): ReactElement => {
  const { isOpen, onClose, onDismissed, title, subtitle, icon, tone = "violet", children } = props;
  const { hasUnsavedChanges = false, size = "content" } = props;
  const insets = useSafeAreaInsets();
  const hasRoomForIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;
  const confirmDiscard = useConfirmDiscard();
  const sessionStores = useContext(SessionStoresContext);
  const layerProps = useSheetLayerProps(isOpen);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: 220 });

  const requestClose = useRef(onClose);
  useEffect(() => {
    requestClose.current = hasUnsavedChanges
      ? () => void confirmDiscard().then((shouldClose) => shouldClose && onClose())
      : onClose;
  });
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <Backdrop {...backdropProps} onPress={() => requestClose.current()} />
    ),
    [],
  );
  const { modalRef, handleMove, handleDismiss } = useSheetPresentation({
    isOpen,
    onClose,
    onDismissed,
    onBackPress: () => requestClose.current(),
  });

  const content = (
    <View
      {...layerProps}
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={() => requestClose.current()}
      className={size === "full" ? "flex-1 gap-4 px-page pt-1" : "gap-4 px-page pt-1"}
      style={{ paddingBottom: insets.bottom + 16 }}
    >
      {icon && hasRoomForIcon && <IconTile icon={icon} tone={tone} size="large" />}
      <View className="gap-1">
        <Text variant="heading" role="heading" numberOfLines={4}>
          {title}
        </Text>
        {subtitle !== undefined && <Text color="secondary">{subtitle}</Text>}
      </View>
      {/* The sheet renders in a portal, outside the providers of the screen that owns it. */}
      <SessionStoresContext value={sessionStores}>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </SessionStoresContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onAnimate={handleMove}
      onChange={handleMove}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + 8}
      animationConfigs={animationConfigs}
      enablePanDownToClose={!hasUnsavedChanges}
      enableDynamicSizing={size === "content"}
      enableContentPanningGesture={size === "content"}
      snapPoints={size === "full" ? FULL_SNAP_POINTS : undefined}
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      {size === "full" ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
};
