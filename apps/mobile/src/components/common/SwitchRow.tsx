import { Switch } from "react-native";

import { useThemeColors } from "../../theme/colors";
import type { IconGlyph } from "./Icon";
import { ListRow } from "./ListRow";

type SwitchRowProps = {
  label: string;
  description?: string;
  icon?: IconGlyph;
  value: boolean;
  onChange(value: boolean): void;
};

export function SwitchRow({ label, description, icon, value, onChange }: SwitchRowProps) {
  const colors = useThemeColors();
  return (
    <ListRow
      title={label}
      subtitle={description}
      icon={icon}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.border, true: colors.accent }}
          thumbColor={colors["on-hero"]}
        />
      }
    />
  );
}
