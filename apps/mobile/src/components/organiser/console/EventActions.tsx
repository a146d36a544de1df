import { getEventStatus } from "@gravelnote/domain/events";
import { useNavigation } from "@react-navigation/native";
import Ban from "lucide-react-native/icons/ban";
import Eye from "lucide-react-native/icons/eye";
import Plus from "lucide-react-native/icons/plus";
import TimerOff from "lucide-react-native/icons/timer-off";
import Trash2 from "lucide-react-native/icons/trash-2";

import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { ListRow } from "../../common/ListRow";
import { SectionLabel } from "../../common/SectionLabel";
import { RowGroup } from "../shared/RowGroup";
import type { EventTransition } from "./TransitionDialog";

type EventActionsProps = { event: OrganisedEvent; now: number; onRequestTransition(transition: EventTransition): void };

export function EventActions({ event, now, onRequestTransition }: EventActionsProps) {
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel title="More" className="mt-2" />
      <RowGroup>
        <ListRow
          title="View the event page"
          icon={Eye}
          onPress={() => navigation.navigate("EventDetail", { eventId: event.id }, { pop: true })}
        />
        <ListRow title="Create another event" icon={Plus} onPress={() => navigation.navigate("EventForm", {})} />
        {getEventStatus(event, now) === "live" && (
          <ListRow title="Close early" icon={TimerOff} onPress={() => onRequestTransition("close")} />
        )}
        {event.publication === "published" && (
          <ListRow title="Cancel event" icon={Ban} isDestructive onPress={() => onRequestTransition("cancel")} />
        )}
        {event.publication === "draft" && (
          <ListRow title="Delete draft" icon={Trash2} isDestructive onPress={() => onRequestTransition("delete")} />
        )}
      </RowGroup>
    </>
  );
}
