import { getEventStatus } from "@gravelnote/domain/events";
import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import Trophy from "lucide-react-native/icons/trophy";
import { View } from "react-native";

import { formatCount, formatNumber } from "../../../formatting/quantities";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { Button } from "../../common/Button";
import { Card } from "../../common/Card";
import { Figure } from "../../common/Figure";
import type { ConsoleSummary } from "./useConsoleSummary";

type ProgressCardProps = { event: OrganisedEvent; summary: ConsoleSummary; now: number };

function formatKnownCount(count: number | undefined): string {
  return count === undefined ? "–" : formatNumber(count);
}

/** A published event's figures, and the organiser's next step. */
export function ProgressCard({ event, summary, now }: ProgressCardProps) {
  const navigation = useNavigation();
  const { entrantCount, logCount, pendingLogCount, resultsPublishedAt } = summary;
  const params = { eventId: event.id };
  const isAwaitingResults = getEventStatus(event, now) === "closed" && resultsPublishedAt === null;
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <Figure label="Entrants" value={formatKnownCount(entrantCount)} className="grow" />
        <Figure label="Logs" value={formatKnownCount(logCount)} className="grow" />
        <Figure label="To review" value={formatKnownCount(pendingLogCount)} className="grow" />
      </View>
      {pendingLogCount ? (
        <Button
          label={`Review ${formatCount(pendingLogCount, "log")}`}
          icon={ListChecks}
          onPress={() => navigation.navigate("LogReview", params)}
        />
      ) : (
        isAwaitingResults && (
          <Button label="Preview results" icon={Trophy} onPress={() => navigation.navigate("EventResults", params)} />
        )
      )}
    </Card>
  );
}
