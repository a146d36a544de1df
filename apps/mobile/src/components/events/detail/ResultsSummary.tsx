import Trophy from "lucide-react-native/icons/trophy";
import { View } from "react-native";

import type { Schemas } from "../../../api/schemas";
import { formatTimeAgo } from "../../../formatting/dates";
import { formatNumber } from "../../../formatting/quantities";
import { useIsCompactLayout } from "../../../hooks/useIsCompactLayout";
import { Banner } from "../../common/Banner";
import { Card } from "../../common/Card";
import { Figure } from "../../common/Figure";
import { Text } from "../../common/Text";
import { OwnLogsRow } from "./OwnLogsRow";
import { TabNotice, UnfetchedNotice } from "./TabNotice";
import type { EventDetails } from "./useEventDetail";
import type { EventRefresh } from "./useEventRefresh";

function OwnResultCard({ result, riderCount }: { result: Schemas["Result"]; riderCount: number }) {
  const size = useIsCompactLayout() ? "medium" : "large";
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <Figure
          label="Your rank"
          size={size}
          value={formatNumber(result.rank)}
          unit={`of ${formatNumber(riderCount)}`}
        />
        <Figure label="Points" size={size} value={formatNumber(result.points)} />
        <Figure label="Tracks" size={size} value={formatNumber(result.tracksCompleted)} />
      </View>
      {result.prize !== null && <Banner tone="accent" icon={Trophy} title="You won a prize" message={result.prize} />}
    </Card>
  );
}

type ResultsSummaryProps = { details: EventDetails; refresh: EventRefresh; now: number };

/** What precedes the rankings: the rider's own result, or the reason why there are no rankings. */
export function ResultsSummary({ details, refresh, now }: ResultsSummaryProps) {
  const { event, results, ownResult } = details;
  if (event.resultsPublishedAt === null) {
    const message =
      event.publication === "cancelled"
        ? "A cancelled event isn't ranked."
        : "They show here once the organiser has checked the logs and published them.";
    return (
      <>
        <OwnLogsRow details={details} />
        <TabNotice icon={Trophy} title="No results yet" message={message} />
      </>
    );
  }
  if (results === null) return <UnfetchedNotice subject="results" refresh={refresh} />;
  const riderCount = results.filter(({ categoryId }) => categoryId === ownResult?.categoryId).length;
  return (
    <>
      {ownResult && <OwnResultCard result={ownResult} riderCount={riderCount} />}
      <OwnLogsRow details={details} />
      <Text variant="caption" color="text-muted">
        {`Published ${formatTimeAgo(event.resultsPublishedAt, now)}. Riders on equal points are ranked by who logged their last checkpoint first.`}
      </Text>
    </>
  );
}
