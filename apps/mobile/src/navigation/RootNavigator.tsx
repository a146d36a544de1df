import { eventScreens } from "./eventScreens";
import { historyScreens } from "./historyScreens";
import { MainTabs } from "./MainTabs";
import { navigatorScreens } from "./navigatorScreens";
import { organiserScreens } from "./organiserScreens";
import { rideScreens } from "./rideScreens";
import { roadbookScreens } from "./roadbookScreens";
import { RootStack } from "./rootStack";
import { trackRunScreens } from "./trackRunScreens";
import { useStackOptions } from "./useStackOptions";

export function RootNavigator() {
  return (
    <RootStack.Navigator screenOptions={useStackOptions()}>
      <RootStack.Screen name="Tabs" component={MainTabs} options={{ headerShown: false }} />
      {rideScreens}
      {eventScreens}
      {historyScreens}
      {roadbookScreens}
      {navigatorScreens}
      {trackRunScreens}
      {organiserScreens}
    </RootStack.Navigator>
  );
}
