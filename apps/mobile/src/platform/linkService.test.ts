import { Linking } from "react-native";

import { createLinkService } from "./linkService";

test("opens the app's page in Settings", async () => {
  await createLinkService().openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("rejects when no app can open the URL", async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error("No Activity found"));
  await expect(createLinkService().openUrl("https://example.invalid")).rejects.toThrow("No Activity found");
});
