import { Barlow_400Regular } from "@expo-google-fonts/barlow/400Regular";
import { Barlow_600SemiBold } from "@expo-google-fonts/barlow/600SemiBold";
import { Barlow_700Bold } from "@expo-google-fonts/barlow/700Bold";
import { BarlowCondensed_700Bold } from "@expo-google-fonts/barlow-condensed/700Bold";
import { useFonts } from "expo-font";

/** Returns true once loading has ended. After a failure the app runs with the system font. */
export function useFontLoading(): boolean {
  const [isLoaded, error] = useFonts({
    Barlow_400Regular,
    Barlow_600SemiBold,
    Barlow_700Bold,
    BarlowCondensed_700Bold,
  });
  return isLoaded || error !== null;
}
