import { clsx } from "clsx";
import { Pressable } from "react-native";

import { Icon, type IconGlyph } from "./Icon";
import { Text } from "./Text";

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: IconGlyph;
  /** "tile" puts the icon above the label. */
  layout?: "inline" | "tile";
  role?: "radio" | "checkbox";
  className?: string;
};

export function Chip({ label, isSelected, onPress, icon, layout = "inline", role = "radio", className }: ChipProps) {
  const color = isSelected ? "text-inverse" : "text";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        "max-w-full items-center justify-center rounded-xl active:opacity-70",
        layout === "tile" ? "min-h-[60px] gap-1 px-1 py-2" : "min-h-12 min-w-12 flex-row gap-2 px-3.5 py-1",
        isSelected ? "bg-text" : "bg-surface-muted",
        className,
      )}
    >
      {icon && <Icon icon={icon} size={layout === "tile" ? 22 : 18} color={color} />}
      <Text variant="captionStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
