import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { EventsScreen } from "../components/events/EventsScreen";
import { HistoryScreen } from "../components/history/HistoryScreen";
import { useResumeNavigator } from "../components/navigator/useResumeNavigator";
import { ProfileScreen } from "../components/profile/ProfileScreen";
import { RideScreen } from "../components/ride/RideScreen";
import { useRefusedDeletionNotice } from "../components/root/useRefusedDeletionNotice";
import { TabBar } from "./TabBar";

export type TabRoutes = { Ride: undefined; Events: undefined; History: undefined; Profile: undefined };

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  useResumeNavigator();
  useRefusedDeletionNotice();
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Ride" component={RideScreen} />
      <Tabs.Screen name="Events" component={EventsScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
