import { dayjs } from "@gravelnote/domain/time";

function getPartOfDay(hour: number): string {
  if (hour < 4 || hour >= 21) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

/** "Saturday morning ride", in the phone's time zone. */
export function formatDefaultRideTitle(startedAt: number): string {
  const start = dayjs(startedAt);
  return `${start.format("dddd")} ${getPartOfDay(start.hour())} ride`;
}
