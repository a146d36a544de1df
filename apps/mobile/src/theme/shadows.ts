import type { ViewStyle } from "react-native";

// Shadows are styles, not classes: NativeWind cannot add a shadow class after the first render.
export const FLOATING_SHADOW: ViewStyle = { boxShadow: "0 2px 8px rgba(0, 0, 0, 0.14)" };
export const SUBTLE_SHADOW: ViewStyle = { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.14)" };
