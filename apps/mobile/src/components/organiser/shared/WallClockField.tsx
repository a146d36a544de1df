import type { WallClock } from "@gravelnote/domain/organiser";
import { View } from "react-native";

import { useServices } from "../../../contexts/ServicesContext";
import { Field } from "../../common/Field";

type WallClockFieldProps = {
  label: string;
  /** The pickers are named "`name` date" and "`name` time". */
  name: string;
  value: WallClock;
  onChange(value: WallClock): void;
  hint?: string;
  error?: string;
};

export function WallClockField({ label, name, value, onChange, hint, error }: WallClockFieldProps) {
  const { DateTimeInput } = useServices();
  return (
    <Field label={label} hint={hint} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {(["date", "time"] as const).map((mode) => (
          <View key={mode} className="grow">
            <DateTimeInput
              mode={mode}
              value={value[mode]}
              accessibilityLabel={`${name} ${mode}`}
              onChange={(text) => onChange({ ...value, [mode]: text })}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
