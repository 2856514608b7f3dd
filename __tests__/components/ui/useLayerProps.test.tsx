import { render, screen } from "@testing-library/react-native";
import { Text, View } from "react-native";

import { useScreenLayerProps, useSheetLayerProps } from "components/ui/useLayerProps";

const SheetLayer = ({ name, isOpen }) => (
  <View {...useSheetLayerProps(isOpen)}>{isOpen && <Text>{name}</Text>}</View>
);

const Layers = ({ openSheets }) => (
  <>
    <View {...useScreenLayerProps()}>
      <Text>screen</Text>
    </View>
    {["first", "second"].map((name) => (
      <SheetLayer key={name} name={name} isOpen={openSheets.includes(name)} />
    ))}
  </>
);

/** The query skips what a screen reader cannot reach. */
const getReachableLayers = () => screen.getAllByText(/./).map((text) => text.props.children);

it("hides the screen while a sheet is open", () => {
  render(<Layers openSheets={["first"]} />);
  expect(getReachableLayers()).toEqual(["first"]);
});

it("exposes only the sheet that opened last", () => {
  render(<Layers openSheets={["second"]} />);
  screen.rerender(<Layers openSheets={["second", "first"]} />);
  expect(getReachableLayers()).toEqual(["first"]);
});

it("exposes the screen again when the last sheet closes", () => {
  render(<Layers openSheets={["first"]} />);
  screen.rerender(<Layers openSheets={[]} />);
  expect(getReachableLayers()).toEqual(["screen"]);
});
