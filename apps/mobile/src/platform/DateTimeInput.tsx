import { dayjs } from "@gravelnote/domain/time";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, Pressable, View } from "react-native";

import { Text } from "../components/common/Text";
import { useIsDarkScheme, useThemeColors } from "../theme/colors";
import type { DateTimeInputProps } from "./viewTypes";

const FORMATS = {
  date: { value: "YYYY-MM-DD", display: "ddd D MMM YYYY" },
  time: { value: "HH:mm", display: "h:mm a" },
};

/** The system's picker: a compact control on iOS, and a field that opens a dialog on Android. */
export function DateTimeInput({ mode, value, accessibilityLabel, onChange }: DateTimeInputProps) {
  const colors = useThemeColors();
  const isDarkScheme = useIsDarkScheme();
  // The picker runs in UTC, where every wall-clock time exists, whatever the phone's daylight saving rules.
  const wallClock = dayjs.utc(mode === "date" ? `${value}T12:00` : `2001-01-01T${value}`);
  const pickerProps = {
    mode,
    value: wallClock.toDate(),
    timeZoneName: "UTC",
    onValueChange: (_event: unknown, date: Date) => onChange(dayjs.utc(date).format(FORMATS[mode].value)),
  };

  if (Platform.OS === "ios") {
    return (
      <View className="min-h-12 items-start justify-center">
        <DateTimePicker
          {...pickerProps}
          display="compact"
          accessibilityLabel={accessibilityLabel}
          accentColor={colors["accent-text"]}
          themeVariant={isDarkScheme ? "dark" : "light"}
        />
      </View>
    );
  }

  const displayText = wallClock.format(FORMATS[mode].display);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={displayText}
      className="min-h-12 justify-center rounded-xl border border-border bg-surface px-3 active:bg-surface-muted"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      <Text>{displayText}</Text>
    </Pressable>
  );
}
