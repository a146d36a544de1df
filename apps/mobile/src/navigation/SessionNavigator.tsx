import { NavigationContainer } from "@react-navigation/native";

import { useSession } from "../contexts/SessionContext";
import { AuthNavigator } from "./AuthNavigator";
import { RootNavigator } from "./RootNavigator";
import { useNavigationTheme } from "./useNavigationTheme";

/** Chooses between sign-in and the app. Each gets a new container, so no route outlives its session. */
export function SessionNavigator() {
  const { status } = useSession();
  const theme = useNavigationTheme();
  if (status === "loading") return null;
  return (
    <NavigationContainer key={status} theme={theme}>
      {status === "signedIn" ? <RootNavigator /> : <AuthNavigator />}
    </NavigationContainer>
  );
}
