import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { useThemeColors } from "../theme/colors";
import fontFamilies from "../theme/fontFamilies.json";

export function useStackOptions(): NativeStackNavigationOptions {
  const colors = useThemeColors();
  return {
    // Each screen sets its own title. Without this default, the header shows the route name until then.
    title: "",
    headerBackButtonDisplayMode: "minimal",
    headerShadowVisible: false,
    headerStyle: { backgroundColor: colors.background },
    headerTintColor: colors.text,
    headerTitleStyle: { fontFamily: fontFamilies.heavy, fontSize: 18 },
  };
}
