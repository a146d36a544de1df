import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimeInput } from "./DateTimeInput";
import type { DateTimeInputProps } from "./viewTypes";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the platform's native picker receives. */
async function openPicker(mode: DateTimeInputProps["mode"], value: string, onChange = jest.fn()) {
  await render(<DateTimeInput mode={mode} value={value} accessibilityLabel="Starts" onChange={onChange} />);
  if (Platform.OS === "ios") return jest.mocked(DateTimePicker).mock.lastCall?.[0];
  await fireEvent.press(screen.getByRole("button", { name: "Starts" }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

test.each([
  ["date", "2027-03-14", "2027-03-14T12:00:00Z"],
  ["time", "02:30", "2001-01-01T02:30:00Z"],
] as const)("shows the %s %s in UTC", async (mode, value, expectedInstant) => {
  expect(await openPicker(mode, value)).toMatchObject({ mode, timeZoneName: "UTC", value: new Date(expectedInstant) });
});

test.each([
  ["date", "2027-01-09", "2027-10-03"],
  ["time", "07:00", "23:05"],
] as const)("reports the chosen %s as wall-clock text", async (mode, value, expected) => {
  const onChange = jest.fn();
  const chosen = new Date("2027-10-03T23:05:00Z");
  const picker = await openPicker(mode, value, onChange);
  picker?.onValueChange?.({ nativeEvent: { timestamp: chosen.getTime(), utcOffset: 0 } }, chosen);
  expect(onChange).toHaveBeenCalledWith(expected);
});
