// The test renderer has no layout, and FlashList renders no rows until it has a size.
import "@shopify/flash-list/jestSetup";

import { configure } from "@testing-library/react-native";

import "./registerStyles";

// The default of 1 s makes a findBy query fail on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// gesture-handler 3.3 calls getUIRuntimeHolder, which the Jest build of react-native-worklets does not implement.
jest.mock("react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings", () => ({
  installUIRuntimeBindings: () => {},
}));

// The real provider renders nothing until native code reports the insets.
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
