import { canJoinEvent, DIFFICULTIES } from "@gravelnote/domain/events";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Download from "lucide-react-native/icons/download";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Trophy from "lucide-react-native/icons/trophy";

import { formatCount } from "../../../formatting/quantities";
import type { IconGlyph } from "../../common/Icon";
import type { Tone } from "../../common/tones";
import { DIFFICULTY_LABELS } from "../DifficultyMeter";
import type { ListedEvent } from "./useEventList";

type EventBadge = { label: string; tone?: Tone; icon?: IconGlyph };

const DOWNLOAD_BADGES: Record<ListedEvent["downloadState"], EventBadge> = {
  none: { label: "Download needed", tone: "warning", icon: Download },
  interrupted: { label: "Download needed", tone: "warning", icon: Download },
  outdated: { label: "Update available", tone: "info", icon: RefreshCw },
  partial: { label: "Roadbooks ready", tone: "success", icon: CircleCheck },
  complete: { label: "Ready offline", tone: "success", icon: CircleCheck },
};

/** "Advanced" or "Beginner to expert". */
function formatDifficultyRange({ tracks }: ListedEvent): string {
  const [easiest, ...harder] = DIFFICULTIES.filter((level) => tracks.some(({ difficulty }) => difficulty === level));
  const hardest = harder.at(-1);
  if (!easiest) return "";
  const label = DIFFICULTY_LABELS[easiest];
  return hardest ? `${label} to ${DIFFICULTY_LABELS[hardest].toLowerCase()}` : label;
}

export function listEventBadges(event: ListedEvent, now: number): EventBadge[] {
  const { tracks, completedTrackCount } = event;
  const isJoined = event.categoryId !== null;
  const badges: EventBadge[] = [];
  if (event.isOrganiser) badges.push({ label: "Organiser", tone: "accent", icon: ClipboardList });
  if (event.joinRejectionCode !== null) {
    badges.push({ label: isJoined ? "Category not changed" : "Couldn't join", tone: "danger", icon: TriangleAlert });
  }
  if (event.resultsPublishedAt !== null) badges.push({ label: "Results are out", tone: "accent", icon: Trophy });
  if (isJoined && canJoinEvent(event, now)) badges.push(DOWNLOAD_BADGES[event.downloadState]);
  if (tracks.length === 0) return badges;
  const trackCountText = formatCount(tracks.length, "track");
  if (completedTrackCount > 0) return [...badges, { label: `${completedTrackCount} of ${trackCountText} done` }];
  badges.push({ label: trackCountText });
  return badges.length > 1 ? badges : [...badges, { label: formatDifficultyRange(event) }];
}
