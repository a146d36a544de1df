import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState } from "react";

import { useAccount } from "../../contexts/AccountContext";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useNow } from "../../hooks/useNow";
import { RESPONSE_CACHE_TABLES } from "../../repositories/responseCache";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { SectionLabel } from "../common/SectionLabel";
import { Text } from "../common/Text";
import { UpdateCard } from "../events/UpdateCard";

const COLLAPSED_UPDATE_COUNT = 2;
const AGE_REFRESH_INTERVAL_MS = 60_000;

/** The newest updates of the rider's events and of Gravelnote's operator. */
export function CommunityUpdates() {
  const { events } = useAccount();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useDatabaseQuery({
    queryKey: ["communityUpdates"],
    tables: RESPONSE_CACHE_TABLES,
    queryFn: events.listCommunityUpdates,
  });
  const updates = query.data ?? [];
  const visibleUpdates = isExpanded ? updates : updates.slice(0, COLLAPSED_UPDATE_COUNT);

  return (
    <>
      <SectionLabel title="Community updates" className="pt-1.5" />
      {query.isError && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message="Couldn't load updates."
          action={{ label: "Try again", onPress: query.refetch }}
        />
      )}
      {query.isSuccess && updates.length === 0 && (
        <Card>
          <Text color="text-muted">News from the events you join shows up here.</Text>
        </Card>
      )}
      {visibleUpdates.map((update) => (
        <UpdateCard key={update.id} update={update} source={update.eventName ?? "Gravelnote"} now={now} />
      ))}
      {visibleUpdates.length < updates.length && (
        <Button label="Show older updates" variant="secondary" size="small" onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
