import { CategoriesScreen } from "../components/organiser/categories/CategoriesScreen";
import { CheckpointFormScreen } from "../components/organiser/checkpoints/CheckpointFormScreen";
import { OrganiserConsoleScreen } from "../components/organiser/console/OrganiserConsoleScreen";
import { EntrantsScreen } from "../components/organiser/entrants/EntrantsScreen";
import { EventFormScreen } from "../components/organiser/eventForm/EventFormScreen";
import { LogReviewScreen } from "../components/organiser/logs/LogReviewScreen";
import { ManualLogFormScreen } from "../components/organiser/logs/ManualLogFormScreen";
import { ResultsScreen } from "../components/organiser/results/ResultsScreen";
import { RoadbookChoiceScreen } from "../components/organiser/tracks/RoadbookChoiceScreen";
import { RoadbookPreviewScreen } from "../components/organiser/tracks/RoadbookPreviewScreen";
import { TrackScreen } from "../components/organiser/tracks/TrackScreen";
import { TracksScreen } from "../components/organiser/tracks/TracksScreen";
import { UpdateFormScreen } from "../components/organiser/updates/UpdateFormScreen";
import { UpdatesScreen } from "../components/organiser/updates/UpdatesScreen";
import { RootStack } from "./rootStack";

type EventParams = { eventId: string };
type TrackParams = EventParams & { trackId: string };

export type OrganiserRoutes = {
  EventForm: { eventId?: string };
  OrganiserConsole: EventParams;
  EventCategories: EventParams;
  EventTracks: EventParams;
  EventTrack: TrackParams;
  RoadbookChoice: TrackParams;
  RoadbookPreview: TrackParams & { roadbookId: string };
  CheckpointForm: TrackParams & { checkpointId?: string };
  EventUpdates: EventParams;
  UpdateForm: EventParams & { updateId?: string };
  EventEntrants: EventParams;
  LogReview: EventParams & { riderId?: string };
  ManualLogForm: EventParams & { riderId?: string };
  EventResults: EventParams;
};

export const organiserScreens = (
  <RootStack.Group>
    <RootStack.Screen name="EventForm" component={EventFormScreen} />
    <RootStack.Screen name="OrganiserConsole" component={OrganiserConsoleScreen} />
    <RootStack.Screen name="EventCategories" component={CategoriesScreen} />
    <RootStack.Screen name="EventTracks" component={TracksScreen} />
    <RootStack.Screen name="EventTrack" component={TrackScreen} />
    <RootStack.Screen name="RoadbookChoice" component={RoadbookChoiceScreen} />
    <RootStack.Screen name="RoadbookPreview" component={RoadbookPreviewScreen} />
    <RootStack.Screen name="CheckpointForm" component={CheckpointFormScreen} />
    <RootStack.Screen name="EventUpdates" component={UpdatesScreen} />
    <RootStack.Screen name="UpdateForm" component={UpdateFormScreen} />
    <RootStack.Screen name="EventEntrants" component={EntrantsScreen} />
    <RootStack.Screen name="LogReview" component={LogReviewScreen} />
    <RootStack.Screen name="ManualLogForm" component={ManualLogFormScreen} />
    <RootStack.Screen name="EventResults" component={ResultsScreen} />
  </RootStack.Group>
);
