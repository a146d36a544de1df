import { Linking } from "react-native";

import type { LinkService } from "./deviceTypes";

export function createLinkService(): LinkService {
  return {
    openSettings: () => Linking.openSettings(),
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
