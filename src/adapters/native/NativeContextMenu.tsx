import { MenuView } from "@react-native-menu/menu";
import type { ReactElement } from "react";

import type { ContextMenuProps } from "adapters/DeviceAdapters";

/**
 * The native view detects the long press itself. The trigger still needs a handler: without one,
 * a `Pressable` reports the release after a long press as a tap.
 */
const ignoreLongPress = (): void => undefined;

export const NativeContextMenu = ({
  actions,
  colorScheme,
  renderTrigger,
}: ContextMenuProps): ReactElement => (
  <MenuView
    shouldOpenOnLongPress
    themeVariant={colorScheme}
    actions={actions.map(({ title, isDestructive = false }, index) => ({
      id: String(index),
      title,
      attributes: { destructive: isDestructive },
    }))}
    onPressAction={({ nativeEvent }) => actions[Number(nativeEvent.event)]?.onSelect()}
  >
    {renderTrigger(ignoreLongPress)}
  </MenuView>
);
