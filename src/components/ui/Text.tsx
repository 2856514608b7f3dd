import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import type { ForegroundColor } from "config/theme";

const VARIANT_CLASSES = {
  title: "font-semibold text-title tracking-[-0.6px]",
  figure: "font-semibold text-figure",
  heading: "font-semibold text-heading",
  button: "font-semibold text-body",
  bodyStrong: "font-medium text-body",
  body: "font-regular text-body",
  label: "font-medium text-small",
  small: "font-regular text-small",
  captionStrong: "font-medium text-caption",
  caption: "font-regular text-caption",
  dataLarge: "font-mono text-body",
  data: "font-mono text-data",
  dataSmall: "font-mono text-caption",
};

export const MAX_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ForegroundColor;
  /** "tabular" keeps a changing number from shifting its neighbours. */
  figures?: "proportional" | "tabular";
}

const styles = StyleSheet.create({ tabular: { fontVariant: ["tabular-nums"] }, proportional: {} });

export const Text = ({
  variant = "body",
  color = "primary",
  figures = "proportional",
  className,
  style,
  ...props
}: TextProps): ReactElement => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    className={clsx(VARIANT_CLASSES[variant], `text-${color}`, className)}
    style={[styles[figures], style]}
    {...props}
  />
);

/** A coloured run inside a `Text`, which keeps that text's font. */
export const Span = ({ color, children }: Pick<TextProps, "color" | "children">): ReactElement => (
  <NativeText className={`text-${color ?? "primary"}`}>{children}</NativeText>
);
