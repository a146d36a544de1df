import { clsx } from "clsx";
import { Pressable, View } from "react-native";

import type { ColorToken } from "../../theme/colors";
import { SUBTLE_SHADOW } from "../../theme/shadows";
import { Text } from "./Text";

type Segment<Value> = { value: Value; label: string; accessibilityLabel?: string; selectedColor?: ColorToken };

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  className?: string;
};

export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>) {
  // Three or more equal segments clip a long label on a narrow phone, so those are sized by their labels.
  const widthClasses = props.options.length > 2 ? "shrink grow" : "flex-1";
  return (
    <View
      role="tablist"
      aria-label={props.accessibilityLabel}
      className={clsx("flex-row rounded-[14px] bg-surface-muted px-[3px]", props.className)}
    >
      {props.options.map((option) => {
        const isSelected = option.value === props.value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-selected={isSelected}
            onPress={() => props.onChange(option.value)}
            className={clsx("min-h-12 py-[3px] active:opacity-70", widthClasses)}
          >
            <View
              style={isSelected ? SUBTLE_SHADOW : undefined}
              className={clsx(
                "grow items-center justify-center rounded-[11px] px-1",
                isSelected ? "bg-surface-raised" : "bg-transparent",
              )}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? option.selectedColor : "text-muted"}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
