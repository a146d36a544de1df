import Ban from "lucide-react-native/icons/ban";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Send from "lucide-react-native/icons/send";
import Trophy from "lucide-react-native/icons/trophy";
import { useState } from "react";

import { describeError } from "../../../api/describeError";
import type { RootScreenProps } from "../../../navigation/rootStack";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { Button } from "../../common/Button";
import { EmptyState } from "../../common/EmptyState";
import { ErrorState } from "../../common/ErrorState";
import { LoadingState } from "../../common/LoadingState";
import { StackScreen } from "../../common/StackScreen";
import { QueryScreen } from "../shared/QueryScreen";
import { useOrganisedEvent } from "../shared/useOrganisedEvent";
import { PublishResultsDialog } from "./PublishResultsDialog";
import { ResultList } from "./ResultList";
import { ResultsHeader } from "./ResultsHeader";
import { useResults } from "./useResults";

const TITLE = "Results and prizes";

export function ResultsScreen({ route }: RootScreenProps<"EventResults">) {
  return (
    <QueryScreen title={TITLE} query={useOrganisedEvent(route.params.eventId)}>
      {(event) =>
        event.publication === "cancelled" ? (
          <StackScreen title={TITLE}>
            <EmptyState
              icon={Ban}
              title="This event was cancelled"
              message="Results can't be published for a cancelled event."
            />
          </StackScreen>
        ) : (
          <Results event={event} />
        )
      }
    </QueryScreen>
  );
}

function Results({ event }: { event: OrganisedEvent }) {
  const state = useResults(event.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { rows, error } = state;

  function renderContent() {
    if (rows?.length === 0) {
      return (
        <EmptyState
          icon={Trophy}
          title="Nobody to rank yet"
          message="Every rider who joins gets a place here, from their accepted checkpoints."
        />
      );
    }
    if (rows)
      return <ResultList event={event} rows={rows} header={<ResultsHeader eventId={event.id} state={state} />} />;
    if (!state.isOnline) {
      return (
        <EmptyState
          icon={CloudOff}
          title="Results need a connection"
          message="Your reviews are saved on this phone. The preview appears as soon as you have signal."
        />
      );
    }
    if (error && !state.isComputing) {
      return (
        <ErrorState
          title="Couldn't work out the results"
          message={describeError(error)}
          onRetry={state.recomputePreview}
        />
      );
    }
    return <LoadingState label="Sending your reviews and adding up points" />;
  }

  return (
    <StackScreen
      title={TITLE}
      footer={
        state.isPreview &&
        rows?.length !== 0 && (
          <Button
            label={state.publishedAt === null ? "Publish results" : "Publish again"}
            icon={Send}
            variant={state.publishedAt === null || state.hasUnpublishedChanges ? "primary" : "secondary"}
            isLoading={state.isComputing}
            onPress={() => setIsConfirming(true)}
            className="flex-1"
          />
        )
      }
    >
      {renderContent()}
      {isConfirming && <PublishResultsDialog event={event} state={state} onClose={() => setIsConfirming(false)} />}
    </StackScreen>
  );
}
