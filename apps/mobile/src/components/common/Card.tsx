import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

const PADDING_CLASSES = { none: "", compact: "p-3", regular: "p-4" };

type CardProps = {
  children: ReactNode;
  padding?: keyof typeof PADDING_CLASSES;
  isSelected?: boolean;
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?(): void;
  accessibilityLabel?: string;
  className?: string;
};

export function Card({ children, padding = "regular", isSelected, onPress, accessibilityLabel, className }: CardProps) {
  const cardClasses = clsx(
    "overflow-hidden rounded-2xl bg-surface",
    isSelected ? "border-2 border-accent" : "border border-border",
    PADDING_CLASSES[padding],
    className,
  );
  if (!onPress) return <View className={cardClasses}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={clsx(cardClasses, "active:opacity-70")}
    >
      {children}
    </Pressable>
  );
}
