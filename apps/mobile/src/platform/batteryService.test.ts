import { getBatteryLevelAsync } from "expo-battery";

import { createBatteryService } from "./batteryService";

jest.mock("expo-battery", () => ({ getBatteryLevelAsync: jest.fn() }));

test.each([
  [0.14, 0.14],
  [0, 0],
  [-1, null],
])("reports the native level %s as %s", async (nativeLevel, expected) => {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(nativeLevel);
  expect(await createBatteryService().getLevel()).toBe(expected);
});
