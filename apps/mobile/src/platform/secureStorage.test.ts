import * as SecureStore from "expo-secure-store";

import { createSecureStorage } from "./secureStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test("stores an item so that it can be read while the phone is locked", async () => {
  await createSecureStorage().setItem("session", "token");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("rejects a failed read instead of reporting a missing item", async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error("User interaction is not allowed"));
  await expect(createSecureStorage().getItem("session")).rejects.toThrow("not allowed");
});
