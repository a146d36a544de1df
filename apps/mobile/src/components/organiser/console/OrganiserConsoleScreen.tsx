import Send from "lucide-react-native/icons/send";
import { useState } from "react";

import { useNow } from "../../../hooks/useNow";
import type { RootScreenProps } from "../../../navigation/rootStack";
import { listMissingParts, type OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { Button } from "../../common/Button";
import { ScrollContent } from "../../common/ScrollContent";
import { StackScreen } from "../../common/StackScreen";
import { STATUS_REFRESH_INTERVAL_MS } from "../../events/eventStatusLabel";
import { QueryScreen } from "../shared/QueryScreen";
import { useOrganisedEvent } from "../shared/useOrganisedEvent";
import { ConsoleLinks } from "./ConsoleLinks";
import { EventActions } from "./EventActions";
import { EventHeaderCard } from "./EventHeaderCard";
import { ProgressCard } from "./ProgressCard";
import { PublishChecklist } from "./PublishChecklist";
import { RejectedChanges } from "./RejectedChanges";
import { type EventTransition, TransitionDialog } from "./TransitionDialog";
import { useConsoleSummary } from "./useConsoleSummary";

const TITLE = "Organiser Console";

export function OrganiserConsoleScreen({ route }: RootScreenProps<"OrganiserConsole">) {
  return (
    <QueryScreen title={TITLE} query={useOrganisedEvent(route.params.eventId)}>
      {(event) => <OrganiserConsole event={event} />}
    </QueryScreen>
  );
}

function OrganiserConsole({ event }: { event: OrganisedEvent }) {
  const now = useNow(STATUS_REFRESH_INTERVAL_MS);
  const summary = useConsoleSummary(event);
  const [transition, setTransition] = useState<EventTransition | null>(null);
  const missingParts = listMissingParts(event);
  const isDraft = event.publication === "draft";
  const isIncomplete = missingParts.length > 0;

  return (
    <StackScreen
      title={TITLE}
      footer={
        isDraft && (
          <Button
            label="Publish event"
            icon={Send}
            isDisabled={isIncomplete}
            onPress={() => setTransition("publish")}
            className="flex-1"
          />
        )
      }
    >
      <ScrollContent>
        <EventHeaderCard event={event} now={now} unsentChanges={summary.unsentChanges} />
        <RejectedChanges changes={summary.unsentChanges} />
        {(isDraft || (isIncomplete && event.publication === "published")) && (
          <PublishChecklist event={event} missingParts={missingParts} />
        )}
        {!isDraft && <ProgressCard event={event} summary={summary} now={now} />}
        <ConsoleLinks event={event} summary={summary} now={now} />
        <EventActions event={event} now={now} onRequestTransition={setTransition} />
      </ScrollContent>
      {transition && <TransitionDialog event={event} transition={transition} onClose={() => setTransition(null)} />}
    </StackScreen>
  );
}
