import { clsx } from "clsx";
import { ActivityIndicator, Pressable } from "react-native";

import { type ColorToken, useThemeColors } from "../../theme/colors";
import { Icon, type IconGlyph } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  primary: { container: "bg-accent", color: "on-accent" },
  strong: { container: "bg-text", color: "text-inverse" },
  secondary: { container: "bg-surface-muted", color: "text" },
  danger: { container: "bg-surface-muted", color: "danger" },
  destructive: { container: "bg-danger", color: "text-inverse" },
  plain: { container: "bg-transparent", color: "accent-text" },
} satisfies Record<string, { container: string; color: ColorToken }>;

const SIZES = {
  small: { container: "min-h-12 px-3.5", label: "text-[16px] leading-[20px]", iconSize: 18 },
  medium: { container: "min-h-14 px-4", label: "text-[17px] leading-[22px]", iconSize: 20 },
  large: { container: "min-h-[68px] px-4", label: "text-[21px] leading-[26px]", iconSize: 24 },
};

export type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconGlyph;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button(props: ButtonProps) {
  const { label, variant = "primary", size = "medium", icon, isLoading = false, isDisabled = false } = props;
  const colors = useThemeColors();
  const color = isDisabled ? "text-muted" : VARIANTS[variant].color;
  const hasDisabledFill = isDisabled && variant !== "plain";
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => props.onPress()}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-2xl py-2 active:opacity-70",
        hasDisabledFill ? "bg-surface-muted" : VARIANTS[variant].container,
        isDisabled && "opacity-60",
        SIZES[size].container,
        props.className,
      )}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={SIZES[size].iconSize} color={color} />}
      <Text
        variant="heavy"
        color={color}
        maxFontSizeMultiplier={1.4}
        className={clsx("shrink text-center", SIZES[size].label)}
      >
        {label}
      </Text>
    </Pressable>
  );
}
