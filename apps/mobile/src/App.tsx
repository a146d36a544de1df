import "../global.css";

import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ToastOutlet } from "./components/common/ToastOutlet";
import { ToastProvider } from "./components/common/ToastProvider";
import { RootErrorBoundary } from "./components/root/RootErrorBoundary";
import { AppProviders } from "./contexts/AppProviders";
import { SessionNavigator } from "./navigation/SessionNavigator";
import type { Services } from "./platform/services";
import { useIsDarkScheme, useThemeColors } from "./theme/colors";
import { useFontLoading } from "./theme/fonts";

export function App({ services }: { services: Services }) {
  const colors = useThemeColors();
  const isDark = useIsDarkScheme();
  const hasFontLoadingEnded = useFontLoading();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <SafeAreaProvider>
        <ToastProvider>
          <RootErrorBoundary>
            <AppProviders services={services}>{hasFontLoadingEnded && <SessionNavigator />}</AppProviders>
          </RootErrorBoundary>
          <ToastOutlet />
        </ToastProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
