import { clsx } from "clsx";
import { Pressable } from "react-native";

import type { ColorToken } from "../../theme/colors";
import { FLOATING_SHADOW } from "../../theme/shadows";
import { Icon, type IconGlyph } from "./Icon";

const VARIANT_CLASSES = {
  plain: "rounded-full",
  floating: "rounded-full bg-surface-raised",
  filled: "rounded-2xl bg-surface-muted",
};

type IconButtonProps = {
  icon: IconGlyph;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
  isDisabled?: boolean;
  className?: string;
};

export function IconButton({ icon, label, onPress, variant = "plain", color, isDisabled, className }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={variant === "floating" ? FLOATING_SHADOW : undefined}
      className={clsx(
        "h-12 w-12 items-center justify-center active:opacity-60",
        VARIANT_CLASSES[variant],
        isDisabled && "opacity-40",
        className,
      )}
    >
      <Icon icon={icon} size={22} color={color} />
    </Pressable>
  );
}
