import postcss from "postcss";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";
import tailwindcss from "tailwindcss";
import loadConfig from "tailwindcss/loadConfig";

/**
 * Compiles the class names as Metro does for a phone. The result is the same for Android and iOS,
 * because NativeWind selects between them at run time.
 */
export const compileNativeStyles = async () => {
  const environment = jest.replaceProperty(process, "env", {
    ...process.env,
    NATIVEWIND_OS: "ios",
  });
  const config = loadConfig(`${process.cwd()}/tailwind.config.ts`);
  // NativeWind's preset appends to the safelist during the compilation.
  const safelist = [...config.safelist];
  const { css } = await postcss(tailwindcss(config)).process("@tailwind utilities", {
    from: undefined,
  });
  environment.restore();
  return { safelist, styleData: cssToReactNativeRuntime(css, { inlineRem: 16 }) };
};
