import { RoadbookNavigatorScreen } from "../components/navigator/RoadbookNavigatorScreen";
import { RootStack } from "./rootStack";

export type NavigatorRoutes = { RoadbookNavigator: { roadbookId: string } };

export const navigatorScreens = (
  <RootStack.Group screenOptions={{ headerShown: false, gestureEnabled: false, animation: "slide_from_bottom" }}>
    <RootStack.Screen name="RoadbookNavigator" component={RoadbookNavigatorScreen} />
  </RootStack.Group>
);
