import type { Theme } from "@react-navigation/native";
import { useMemo } from "react";

import { useIsDarkScheme, useThemeColors } from "../theme/colors";
import fontFamilies from "../theme/fontFamilies.json";

// Each weight is a font family of its own, so none is synthesized.
const FONTS: Theme["fonts"] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: "normal" },
  medium: { fontFamily: fontFamilies.strong, fontWeight: "normal" },
  bold: { fontFamily: fontFamilies.heavy, fontWeight: "normal" },
  heavy: { fontFamily: fontFamilies.heavy, fontWeight: "normal" },
};

export function useNavigationTheme(): Theme {
  const isDark = useIsDarkScheme();
  const colors = useThemeColors();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: FONTS,
      colors: {
        primary: colors["accent-text"],
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [isDark, colors],
  );
}
