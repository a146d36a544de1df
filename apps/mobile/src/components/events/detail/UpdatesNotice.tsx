import Megaphone from "lucide-react-native/icons/megaphone";

import { TabNotice, UnfetchedNotice } from "./TabNotice";
import type { EventDetails } from "./useEventDetail";
import type { EventRefresh } from "./useEventRefresh";

export function UpdatesNotice({ details: { updates }, refresh }: { details: EventDetails; refresh: EventRefresh }) {
  if (updates === null) return <UnfetchedNotice subject="updates" refresh={refresh} />;
  if (updates.length > 0) return null;
  return <TabNotice icon={Megaphone} title="No updates yet" message="News from the organiser shows up here." />;
}
