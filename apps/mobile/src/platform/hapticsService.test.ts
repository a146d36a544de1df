import { notificationAsync } from "expo-haptics";

import { createHapticsService } from "./hapticsService";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));

test.each(["success", "warning"] as const)("plays the %s notification", (kind) => {
  createHapticsService().playFeedback(kind);
  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});

test("logs a failure instead of leaving a rejection unhandled", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  jest.mocked(notificationAsync).mockRejectedValueOnce(new Error("No vibrator"));
  createHapticsService().playFeedback("success");
  await new Promise(setImmediate);
  expect(warn).toHaveBeenCalledTimes(1);
});
