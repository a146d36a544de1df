import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import type { Schemas } from "../../../api/schemas";
import { formatShortDateTime } from "../../../formatting/dates";
import type { Entrant } from "../../../repositories/organiser/entryRepository";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { Badge } from "../../common/Badge";
import { Card } from "../../common/Card";
import { Icon } from "../../common/Icon";
import { Text } from "../../common/Text";
import { formatRiderName } from "../../events/ResultRow";

const FLAG_LABELS: Record<Schemas["EntrantFlag"], string> = {
  archived_category: "Joined a removed category",
  received_after_end: "Entry arrived after the event ended",
};

/** Prefers a letter or a digit: the first code point of a flag emoji is half a flag. */
function getInitial(name: string): string | undefined {
  return (name.match(/[\p{L}\p{N}]/u)?.[0] ?? Array.from(name)[0])?.toUpperCase();
}

/** Opens the rider's logs. */
export function EntrantCard({ event, entrant }: { event: OrganisedEvent; entrant: Entrant }) {
  const navigation = useNavigation();
  const name = formatRiderName(entrant.displayName);
  return (
    <Card
      padding="compact"
      onPress={() => navigation.navigate("LogReview", { eventId: event.id, riderId: entrant.riderId })}
      className="flex-row items-center gap-3"
    >
      <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-surface-muted">
        <Text variant="bodyHeavy" maxFontSizeMultiplier={1.3}>
          {getInitial(name)}
        </Text>
      </View>
      <View className="flex-1 items-start">
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text
          variant="caption"
          color="text-muted"
        >{`Joined ${formatShortDateTime(entrant.joinedAt, event.timezone)}`}</Text>
        {entrant.flags.map((flag) => (
          <Badge key={flag} tone="warning" label={FLAG_LABELS[flag]} className="mt-1" />
        ))}
      </View>
      <Icon icon={ChevronRight} color="text-muted" />
    </Card>
  );
}
