import { EventDetailScreen } from "../components/events/EventDetailScreen";
import { RootStack } from "./rootStack";

export type EventRoutes = { EventDetail: { eventId: string } };

export const eventScreens = (
  <RootStack.Group>
    <RootStack.Screen name="EventDetail" component={EventDetailScreen} options={{ headerShown: false }} />
  </RootStack.Group>
);
