import { RoadbookEditorScreen } from "../components/roadbook/RoadbookEditorScreen";
import type { EditorTarget } from "../repositories/roadbooks/openEditorSession";
import { RootStack } from "./rootStack";

export type RoadbookRoutes = { RoadbookEditor: EditorTarget };

export const roadbookScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="RoadbookEditor"
      component={RoadbookEditorScreen}
      // The back button's menu can pop several screens, which would bypass the question about unsaved changes.
      options={{ title: "Roadbook", headerBackButtonMenuEnabled: false }}
    />
  </RootStack.Group>
);
