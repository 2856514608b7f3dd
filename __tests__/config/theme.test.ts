import { COLORS, TONES } from "config/theme";

/** The relative luminance and contrast ratio that WCAG 2 defines. */
const getLuminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const getContrast = (first, second) => {
  const [darker, lighter] = [first, second].map(getLuminance).sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
};

const COLOR_PAIRS = [
  ...[...TONES, "primary", "secondary"].flatMap((text) =>
    ["page", "sheet", "card", "pressed"].map((surface) => [text, surface]),
  ),
  ...TONES.flatMap((tone) => [tone, "primary"].map((text) => [text, `${tone}-tint`])),
  ["on-accent", "accent"],
  ["on-accent", "danger"],
];

it.each(["dark", "light"])("gives all text a contrast of 4.5:1 in the %s theme", (scheme) => {
  const colors = COLORS[scheme];
  expect(
    COLOR_PAIRS.filter(([text, surface]) => getContrast(colors[text], colors[surface]) < 4.5),
  ).toEqual([]);
});
