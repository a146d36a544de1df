import { useColorScheme } from "nativewind";

import palette from "./palette.json";

export type ThemeColors = typeof palette.light;
export type ColorToken = keyof ThemeColors;

export function useIsDarkScheme(): boolean {
  return useColorScheme().colorScheme === "dark";
}

/** Returns the current scheme's colours, for SVG, maps and native props, which take no class names. */
export function useThemeColors(): ThemeColors {
  return useIsDarkScheme() ? palette.dark : palette.light;
}
