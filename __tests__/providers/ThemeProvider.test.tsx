import { render, screen } from "@testing-library/react-native";

// Under Jest, NativeWind leaves the core components unstyled until this module is loaded.
import "react-native-css-interop/dist/runtime/components";

import { injectData } from "react-native-css-interop/dist/runtime/native/styles";

import { compileNativeStyles } from "__tests__/support/nativeStyles";
import { Text } from "components/ui/Text";
import { COLORS } from "config/theme";
import { ThemeProvider } from "providers/ThemeProvider";

beforeAll(async () => injectData((await compileNativeStyles()).styleData));

it("recolours mounted text through NativeWind's native runtime", () => {
  const text = <Text color="violet">user:42</Text>;
  render(<ThemeProvider appearance="dark">{text}</ThemeProvider>);
  expect(screen.getByText("user:42")).toHaveStyle({ color: COLORS.dark.violet });

  screen.rerender(<ThemeProvider appearance="light">{text}</ThemeProvider>);
  expect(screen.getByText("user:42")).toHaveStyle({ color: COLORS.light.violet });
});
