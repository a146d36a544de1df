import { useNavigation } from "@react-navigation/native";
import Calendar from "lucide-react-native/icons/calendar";
import MapPin from "lucide-react-native/icons/map-pin";
import { memo } from "react";
import { View } from "react-native";

import { formatEventDates } from "../../../formatting/eventHours";
import { Badge } from "../../common/Badge";
import { Card } from "../../common/Card";
import { Icon, type IconGlyph } from "../../common/Icon";
import { Text } from "../../common/Text";
import { EventArtwork } from "../EventArtwork";
import { EventStatusBadge } from "../EventStatusBadge";
import { getDetailedStatusLabel } from "../eventStatusLabel";
import { listEventBadges } from "./eventBadges";
import type { ListedEvent } from "./useEventList";

const ROUTE_SIZE = { width: 116, height: 100 };

function IconCaption({ icon, text }: { icon: IconGlyph; text: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon icon={icon} size={15} color="text-muted" />
      <Text variant="caption" color="text-muted" numberOfLines={1} className="shrink">
        {text}
      </Text>
    </View>
  );
}

export const EventCard = memo(function EventCard({ event, now }: { event: ListedEvent; now: number }) {
  const navigation = useNavigation();
  const dates = formatEventDates(event, now);
  const badges = listEventBadges(event, now);
  const labels = [event.name, getDetailedStatusLabel(event, now), dates, event.locationText];
  return (
    <Card
      padding="none"
      accessibilityLabel={[...labels, ...badges.map(({ label }) => label)].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("EventDetail", { eventId: event.id })}
      className="mb-2.5"
    >
      <View className="h-[104px] items-start p-3">
        <EventArtwork event={event} routeSize={ROUTE_SIZE} routeClassName="absolute top-0.5 right-3" />
        <EventStatusBadge event={event} now={now} />
      </View>
      <View className="px-3.5 py-3">
        <Text variant="heading" numberOfLines={2}>
          {event.name}
        </Text>
        <View className="flex-row flex-wrap gap-x-3">
          <IconCaption icon={Calendar} text={dates} />
          {event.locationText !== "" && <IconCaption icon={MapPin} text={event.locationText} />}
        </View>
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      </View>
    </Card>
  );
});
