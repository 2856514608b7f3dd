import {
  amber,
  amberDark,
  blue,
  blueDark,
  cyan,
  cyanDark,
  gray,
  grayDark,
  green,
  greenDark,
  pink,
  pinkDark,
  red,
  redDark,
  violet,
  violetDark,
} from "@radix-ui/colors";

export type ColorScheme = "dark" | "light";

export const TONES = ["violet", "blue", "cyan", "green", "amber", "red", "pink", "gray"] as const;
export type Tone = (typeof TONES)[number];

/** The colours that text and icons may take. Each has a contrast of 4.5:1 on every surface. */
export type ForegroundColor = Tone | "primary" | "secondary" | "on-accent";

const SCALE_STEPS: Record<ColorScheme, Record<string, string>> = {
  light: { ...violet, ...blue, ...cyan, ...green, ...amber, ...red, ...pink, ...gray },
  dark: {
    ...violetDark,
    ...blueDark,
    ...cyanDark,
    ...greenDark,
    ...amberDark,
    ...redDark,
    ...pinkDark,
    ...grayDark,
  },
};

/** Returns the `#rrggbb` colour that lies at `ratio` of the way from `start` to `end`. */
const mixColors = (start: string, end: string, ratio: number): string => {
  const channels = [1, 3, 5].map((offset) => {
    const [from = 0, to = 0] = [start, end].map((hex) =>
      parseInt(hex.slice(offset, offset + 2), 16),
    );
    return Math.round(from + (to - from) * ratio)
      .toString(16)
      .padStart(2, "0");
  });
  return `#${channels.join("")}`;
};

type ToneColors = Record<Tone | `${Tone}-tint` | `${Tone}-solid`, string>;

const createColors = (scheme: ColorScheme) => {
  const isDark = scheme === "dark";
  const getStep = (tone: Tone, step: number): string => SCALE_STEPS[scheme][`${tone}${step}`] ?? "";
  const toneColors = TONES.flatMap((tone) => [
    // Step 11 of a light scale misses 4.5:1 on cards and tints, so it is moved towards step 12.
    [tone, mixColors(getStep(tone, 11), getStep(tone, 12), isDark ? 0 : 0.35)],
    [`${tone}-tint`, getStep(tone, tone === "gray" ? 5 : 4)],
    [`${tone}-solid`, getStep(tone, 9)],
  ]);
  return {
    ...(Object.fromEntries(toneColors) as ToneColors),
    page: getStep("gray", 1),
    sheet: getStep("gray", 2),
    card: getStep("gray", 3),
    pressed: getStep("gray", isDark ? 5 : 4),
    divider: getStep("gray", isDark ? 4 : 5),
    border: getStep("gray", 6),
    primary: getStep("gray", 12),
    secondary: getStep("gray", 11),
    accent: violet.violet9,
    danger: red.red11,
    "on-accent": "#ffffff",
  };
};

export const COLORS = { dark: createColors("dark"), light: createColors("light") };

export type ThemeColors = (typeof COLORS)[ColorScheme];

/** Each value is the font's file name and PostScript name, which both platforms resolve. */
export const FONT_FAMILIES = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semibold: "Inter-SemiBold",
  mono: "JetBrainsMono-Regular",
};

export const PAGE_PADDING = 20;
