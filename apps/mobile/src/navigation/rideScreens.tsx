import { SaveRideScreen } from "../components/ride/SaveRideScreen";
import { RootStack } from "./rootStack";

export type RideRoutes = { SaveRide: undefined };

export const rideScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SaveRide" component={SaveRideScreen} options={{ title: "Save ride" }} />
  </RootStack.Group>
);
