import type { RootScreenProps } from "../../navigation/rootStack";
import { ErrorState } from "../common/ErrorState";
import { LoadingState } from "../common/LoadingState";
import { StackScreen } from "../common/StackScreen";
import { DeletedRoadbookState } from "./DeletedRoadbookState";
import { RoadbookEditor } from "./editor/RoadbookEditor";
import { useEditorSession } from "./useEditorSession";

export function RoadbookEditorScreen({ route }: RootScreenProps<"RoadbookEditor">) {
  const { session, status, retry } = useEditorSession(route.params);
  if (session) return <RoadbookEditor key={session.draftId} session={session} />;
  return (
    <StackScreen title="Roadbook">
      {status === "loading" && <LoadingState label="Reading the route" />}
      {status === "error" && <ErrorState title="Couldn't open this roadbook" onRetry={retry} />}
      {status === "missing" && "rideId" in route.params && (
        <ErrorState
          title="This ride isn't on this phone"
          message="Connect to the internet to download its track, then try again."
          onRetry={retry}
        />
      )}
      {status === "missing" && "roadbookId" in route.params && <DeletedRoadbookState />}
    </StackScreen>
  );
}
