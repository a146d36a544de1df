import type { NavigatorScreenParams } from "@react-navigation/native";
import { createNativeStackNavigator, type NativeStackScreenProps } from "@react-navigation/native-stack";

import type { EventRoutes } from "./eventScreens";
import type { HistoryRoutes } from "./historyScreens";
import type { TabRoutes } from "./MainTabs";
import type { NavigatorRoutes } from "./navigatorScreens";
import type { OrganiserRoutes } from "./organiserScreens";
import type { RideRoutes } from "./rideScreens";
import type { RoadbookRoutes } from "./roadbookScreens";
import type { TrackRunRoutes } from "./trackRunScreens";

type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & RideRoutes &
  EventRoutes &
  HistoryRoutes &
  NavigatorRoutes &
  TrackRunRoutes &
  OrganiserRoutes &
  RoadbookRoutes;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export const RootStack = createNativeStackNavigator<RootRoutes>();

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` throughout the app.
    interface RootParamList extends RootRoutes {}
  }
}
