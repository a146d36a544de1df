import { HOUR_MS } from "@gravelnote/domain/durations";
import { dayjs } from "@gravelnote/domain/time";

import { SAMPLE_ROUTE_OPTIONS } from "../sample-rides/sampleRouteOptions";
import type { EventOptions } from "./seedEvent";

const FLINDERS_START = { lat: -31.8889, lon: 138.4203 };
const OTWAY_START = { lat: -38.5236, lon: 143.7148 };

function getLocalTime(timezone: string, dayOffset: number, time: string): number {
  return dayjs.tz(`${dayjs().tz(timezone).add(dayOffset, "day").format("YYYY-MM-DD")} ${time}`, timezone).valueOf();
}

/** Began yesterday and ends tomorrow, so it is live at any hour. The preview's control panel can ride its tracks. */
export function getLiveEventOptions(): EventOptions {
  const timezone = "Australia/Melbourne";
  return {
    name: "High Country Rally",
    locationText: "Mansfield, VIC",
    description:
      "Three tracks over the ridges east of Mansfield, all on gazetted roads and fire trails. Ride them in any order " +
      "on your own road-registered bike. There is no mobile coverage past the showground, so download before you leave.",
    timezone,
    startsAt: getLocalTime(timezone, -1, "07:00"),
    endsAt: getLocalTime(timezone, 1, "17:00"),
    safetyInfo:
      "Marshals monitor UHF channel 12. A sweep rider leaves each track at 3 pm. " +
      "If you stop, stay with your bike. Carry three litres of water.",
    hasRecovery: true,
    hasMedical: true,
    categoryNames: ["Adventure twin", "Single cylinder", "Classic"],
    tracks: [
      {
        name: "Valley Cruise",
        difficulty: "beginner",
        route: SAMPLE_ROUTE_OPTIONS["Valley Cruise"],
        checkpointPoints: [10, 10, 20, 10],
      },
      {
        name: "Ridge Run",
        difficulty: "advanced",
        route: SAMPLE_ROUTE_OPTIONS["Ridge Run"],
        checkpointPoints: [10, 20, 20, 30, 30, 20],
      },
      {
        name: "The Staircase",
        difficulty: "expert",
        route: SAMPLE_ROUTE_OPTIONS["The Staircase"],
        checkpointPoints: [20, 30, 50, 30, 20],
      },
    ],
  };
}

/** Ended in the last few hours: the server would flag every seeded log of an older event as received late. */
export function getFinishedEventOptions(): EventOptions {
  const endsAt = dayjs().subtract(3, "hour").startOf("hour").valueOf();
  return {
    name: "Otway Forest Trial",
    locationText: "Forrest, VIC",
    description: "A one-day navigation trial on the logging roads of the Otway Ranges.",
    startsAt: endsAt - 9 * HOUR_MS,
    endsAt,
    hasRecovery: true,
    tracks: [
      {
        name: "Fern Gully",
        difficulty: "intermediate",
        route: { seed: 31, lengthM: 22_000, isLoop: true, start: OTWAY_START },
        checkpointPoints: [10, 20, 20, 10],
      },
      {
        name: "Sawmill Climb",
        difficulty: "advanced",
        route: { seed: 32, lengthM: 16_000, roadKind: "mountain", start: OTWAY_START },
        checkpointPoints: [20, 30, 40],
      },
    ],
  };
}

export function getUpcomingEventOptions(): EventOptions {
  const timezone = "Australia/Adelaide";
  return {
    name: "Red Dirt 300",
    locationText: "Hawker, SA",
    description: "Station roads and dry creek beds in the Flinders Ranges, with a new loop for first-timers.",
    timezone,
    startsAt: getLocalTime(timezone, 62, "06:30"),
    endsAt: getLocalTime(timezone, 62, "18:00"),
    safetyInfo: "You need a fuel range of 200 km and a personal locator beacon.",
    hasMedical: true,
    categoryNames: ["Adventure twin", "Rally", "First-timer"],
    tracks: [
      {
        name: "Town Loop",
        difficulty: "beginner",
        route: { seed: 41, lengthM: 35_000, isLoop: true, start: FLINDERS_START },
        checkpointPoints: [10, 10, 10],
      },
      {
        name: "Station Road",
        difficulty: "intermediate",
        route: { seed: 42, lengthM: 110_000, roadKind: "highway", start: FLINDERS_START },
        checkpointPoints: [10, 20, 20, 30],
      },
      {
        name: "Gorge Run",
        difficulty: "expert",
        route: { seed: 43, lengthM: 155_000, isLoop: true, start: FLINDERS_START },
        checkpointPoints: [20, 30, 50, 40, 30],
      },
    ],
  };
}
