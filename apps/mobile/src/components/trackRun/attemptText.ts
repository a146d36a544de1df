import { CHECKPOINT_REFUSAL_MESSAGES } from "@gravelnote/domain/checkpoints";

import { formatShortDateTime } from "../../formatting/dates";
import { formatEventHours, formatTimeZone } from "../../formatting/eventHours";
import { formatCount, formatQuantity, getMetreQuantity, getProximityQuantity } from "../../formatting/quantities";
import type { RiderLog } from "../../repositories/events/checkpointLogRepository";
import type { RiderEvent } from "../../repositories/events/riderEvent";
import type { LogAttempt } from "./useCheckpointLogging";

type EventHours = Pick<RiderEvent, "publication" | "startsAt" | "endsAt" | "timezone">;

function describeHours(event: EventHours | null): string {
  if (event?.publication !== "published") return "The organiser has cancelled this event.";
  return `Checkpoints are open ${formatEventHours(event)}.`;
}

function describeLog({ loggedAt, isManual, review }: RiderLog, points: number, timeZone: string | undefined): string {
  const timeText = [formatShortDateTime(loggedAt, timeZone), timeZone && formatTimeZone(timeZone)].filter(Boolean);
  const author = isManual ? "The organiser recorded it" : "You logged it";
  const scoreText = review === "rejected" ? "It scores no points." : `It's worth ${formatCount(points, "point")}.`;
  return `${author} on ${timeText.join(", ")}. ${scoreText}`;
}

/** Words a refusal, with the distance or the hours, or the log that already exists. */
export function describeAttempt({ checkpoint, result }: LogAttempt, event: EventHours | null) {
  const { code, radiusM, points } = checkpoint;
  switch (result.outcome) {
    case "logged":
    case "alreadyLogged":
      return { title: `${code} is already logged`, message: describeLog(result.log, points, event?.timezone) };
    case "notJoined":
      return {
        title: CHECKPOINT_REFUSAL_MESSAGES.notJoined,
        message: "Leave the track and join on the event's page. Your ride keeps recording.",
      };
    case "outsideHours":
      return { title: CHECKPOINT_REFUSAL_MESSAGES.outsideHours, message: describeHours(event) };
    case "noRecentFix":
      return {
        title: CHECKPOINT_REFUSAL_MESSAGES.noRecentFix,
        message: "Move into the open, wait a few seconds and try again.",
      };
    case "outOfRange": {
      const distanceText = formatQuantity(getProximityQuantity(result.distanceM));
      return {
        title: CHECKPOINT_REFUSAL_MESSAGES.outOfRange,
        message: `${code} is ${distanceText} away. Get within ${formatQuantity(getMetreQuantity(radiusM))} of it.`,
      };
    }
  }
}
