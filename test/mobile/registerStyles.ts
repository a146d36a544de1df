// Registers the output of compileStyles.ts in the NativeWind runtime, as Metro does for an import of global.css.
import { Platform } from "react-native";
import { StyleSheet } from "react-native-css-interop";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";

// NativeWind skips the registration of core components when NODE_ENV is "test". Registering them reads deprecated
// exports of react-native, whose warnings would be printed for every test file.
const warnSpy = jest.spyOn(console, "warn").mockImplementation(() => {});
require("react-native-css-interop/dist/runtime/components");
warnSpy.mockRestore();

const css = process.env[`COMPILED_CSS_${Platform.OS}`];
if (css === undefined) {
  throw new Error(`COMPILED_CSS_${Platform.OS} is not set; run Jest with apps/mobile/jest.config.js`);
}

StyleSheet.registerCompiled(
  cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ["^--tw-"], grouping: ["^group(/.*)?"] }),
);
