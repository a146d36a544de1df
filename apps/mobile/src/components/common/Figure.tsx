import { clsx } from "clsx";
import { View } from "react-native";

import type { ColorToken } from "../../theme/colors";
import { Text } from "./Text";

const SIZE_CLASSES = {
  small: { value: "text-[22px] leading-[27px]", unit: "text-[13px]" },
  medium: { value: "text-[30px] leading-[36px]", unit: "text-[14px]" },
  large: { value: "text-[46px] leading-[52px]", unit: "text-[17px]" },
  huge: { value: "text-[60px] leading-[66px]", unit: "text-[22px]" },
  hero: { value: "text-[76px] leading-[82px]", unit: "text-[28px]" },
};

type FigureProps = {
  value: string;
  unit?: string;
  label?: string;
  size?: keyof typeof SIZE_CLASSES;
  align?: "start" | "end";
  color?: ColorToken;
  /** The colour of the label and the unit. */
  detailColor?: ColorToken;
  className?: string;
};

/** A number in instrument numerals. Its accessible name is "Distance 42.7 km". */
export function Figure(props: FigureProps) {
  const { value, unit, label, size = "medium", align, color, detailColor = "text-muted", className } = props;
  return (
    <View
      accessible
      aria-label={[label, value, unit].filter(Boolean).join(" ")}
      className={clsx(align === "end" && "items-end", className)}
    >
      {label && (
        <Text variant="label" color={detailColor}>
          {label}
        </Text>
      )}
      <Text variant="display" color={color} numberOfLines={1} adjustsFontSizeToFit className={SIZE_CLASSES[size].value}>
        {value}
        {unit && <Text variant="display" color={detailColor} className={SIZE_CLASSES[size].unit}>{` ${unit}`}</Text>}
      </Text>
    </View>
  );
}
