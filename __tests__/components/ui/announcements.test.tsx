import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Banner } from "components/ui/Banner";
import { TextField } from "components/ui/TextField";

let spokenTexts: string[];

beforeEach(() => {
  spokenTexts = [];
  jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockImplementation((text) => spokenTexts.push(text));
});

it("announces a field's error once", () => {
  render(<TextField label="Port" value="x" error="Enter a number" />);
  screen.rerender(<TextField label="Port" value="xy" error="Enter a number" />);
  expect(spokenTexts).toEqual(["Enter a number"]);
});

it("announces a red banner, and no other", () => {
  render(
    <>
      <Banner tone="amber" title="Reconnecting" />
      <Banner tone="red" title="Connection lost" message="Try again." />
    </>,
  );
  expect(spokenTexts).toEqual(["Connection lost. Try again."]);
});
