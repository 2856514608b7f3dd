import { createRequire } from "node:module";
import type { Config } from "tailwindcss";

import { COLORS, FONT_FAMILIES, PAGE_PADDING, TONES } from "./src/config/theme";

export default {
  content: ["./src/**/*.{ts,tsx}", "./dev/preview/**/*.tsx"],
  presets: [createRequire(__filename)("nativewind/preset") as Config],
  darkMode: "class",
  // Components build these names from a `Tone` or a `ForegroundColor`.
  safelist: [
    ...TONES.flatMap((tone) => [`text-${tone}`, `bg-${tone}-tint`, `bg-${tone}-solid`]),
    ...["text-primary", "text-secondary", "text-on-accent"],
  ],
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(Object.keys(COLORS.dark).map((name) => [name, `var(--${name})`])),
    },
    fontSize: {
      title: ["32px", "40px"],
      figure: ["24px", "32px"],
      heading: ["20px", "28px"],
      body: ["16px", "24px"],
      small: ["14px", "20px"],
      caption: ["12px", "16px"],
      data: ["13.5px", "21px"],
    },
    extend: {
      // NativeWind's native preset extends `mono`, which would replace a value outside `extend`.
      fontFamily: FONT_FAMILIES,
      spacing: { page: `${PAGE_PADDING}px` },
      borderRadius: { card: "16px", input: "12px" },
    },
  },
} satisfies Config;
