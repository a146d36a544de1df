import { clsx } from "clsx";
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";

import { type ColorToken, useThemeColors } from "../../theme/colors";

const VARIANT_CLASSES = {
  largeTitle: "font-display text-[38px] leading-[46px]",
  title: "font-display text-[30px] leading-[36px]",
  heading: "font-display text-[24px] leading-[29px]",
  subheading: "font-strong text-[17px] leading-[22px]",
  body: "font-regular text-[16px] leading-[22px]",
  bodyStrong: "font-strong text-[16px] leading-[22px]",
  bodyHeavy: "font-heavy text-[16px] leading-[22px]",
  caption: "font-regular text-[14px] leading-[19px]",
  captionStrong: "font-strong text-[14px] leading-[19px]",
  badge: "font-strong text-[13px] leading-[17px]",
  label: "font-strong text-[12px] uppercase leading-[16px] tracking-[1px]",
  // The caller sets the size of these two.
  display: "font-display",
  heavy: "font-heavy",
};

type TextVariant = keyof typeof VARIANT_CLASSES;

const DISPLAY_VARIANTS: readonly TextVariant[] = ["largeTitle", "title", "heading", "display"];
const TABULAR_FIGURES: TextStyle = { fontVariant: ["tabular-nums"] };

type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorToken };

export function Text({ variant = "body", color = "text", className, style, ...textProps }: TextProps) {
  const colors = useThemeColors();
  const isDisplay = DISPLAY_VARIANTS.includes(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplay ? 1.3 : 2}
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, isDisplay && TABULAR_FIGURES, style]}
      {...textProps}
    />
  );
}
