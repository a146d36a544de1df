import { View } from "react-native";

import { Chip } from "./Chip";
import { Field } from "./Field";
import type { IconGlyph } from "./Icon";

type ChoiceChipsProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconGlyph }[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
  error?: string;
};

export function ChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceChipsProps<Value>) {
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
