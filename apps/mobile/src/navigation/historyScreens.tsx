import { RideDetailScreen } from "../components/history/RideDetailScreen";
import { RootStack } from "./rootStack";

export type HistoryRoutes = { RideDetail: { rideId: string } };

export const historyScreens = (
  <RootStack.Group>
    <RootStack.Screen name="RideDetail" component={RideDetailScreen} options={{ headerShown: false }} />
  </RootStack.Group>
);
