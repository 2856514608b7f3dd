import type { MenuComponentProps } from "@react-native-menu/menu";
import { render, screen, userEvent } from "@testing-library/react-native";
import { Pressable, Text } from "react-native";

import { NativeContextMenu } from "adapters/native/NativeContextMenu";

let mockMenuProps: MenuComponentProps;

jest.mock("@react-native-menu/menu", () => ({
  MenuView: (props: MenuComponentProps) => {
    mockMenuProps = props;
    return props.children;
  },
}));

const renderMenu = () => {
  const events: string[] = [];
  render(
    <NativeContextMenu
      colorScheme="dark"
      actions={[
        { title: "Edit", onSelect: () => events.push("edit") },
        { title: "Delete", isDestructive: true, onSelect: () => events.push("delete") },
      ]}
      renderTrigger={(onLongPress) => (
        <Pressable role="button" onPress={() => events.push("tap")} onLongPress={onLongPress}>
          <Text>Card</Text>
        </Pressable>
      )}
    />,
  );
  return events;
};

describe("NativeContextMenu", () => {
  it("runs the action that the native menu reports", () => {
    const events = renderMenu();
    const destructiveAction = mockMenuProps.actions.find(
      (action) => action.attributes?.destructive,
    );

    mockMenuProps.onPressAction?.({ nativeEvent: { event: destructiveAction?.id ?? "" } });

    expect(events).toEqual(["delete"]);
  });

  it("leaves a tap to the trigger", async () => {
    const events = renderMenu();

    await userEvent.press(screen.getByRole("button"));

    expect(mockMenuProps.shouldOpenOnLongPress).toBe(true);
    expect(events).toEqual(["tap"]);
  });

  it("does not report the end of a long press as a tap", async () => {
    const events = renderMenu();

    await userEvent.longPress(screen.getByRole("button"), { duration: 600 });

    expect(events).toEqual([]);
  });
});
