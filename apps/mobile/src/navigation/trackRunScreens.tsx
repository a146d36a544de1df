import { RunSummaryScreen } from "../components/trackRun/RunSummaryScreen";
import { TrackRunScreen } from "../components/trackRun/TrackRunScreen";
import type { RunSummary } from "../recording/trackRunner";
import { RootStack } from "./rootStack";

export type TrackRunRoutes = { TrackRun: { eventId: string; trackId: string }; RunSummary: RunSummary };

export const trackRunScreens = (
  <RootStack.Group screenOptions={{ headerShown: false, gestureEnabled: false }}>
    <RootStack.Screen name="TrackRun" component={TrackRunScreen} options={{ animation: "slide_from_bottom" }} />
    <RootStack.Screen name="RunSummary" component={RunSummaryScreen} options={{ animation: "fade" }} />
  </RootStack.Group>
);
