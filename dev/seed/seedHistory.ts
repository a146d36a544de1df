import { dayjs } from "@gravelnote/domain/time";

import { buildRecord } from "../../test/apiRecords";
import type { HttpSession } from "../../test/httpSession";
import { buildRoadbookFromTrack } from "../sample-rides/roadbookFromTrack";
import { SAMPLE_ROUTE_OPTIONS } from "../sample-rides/sampleRouteOptions";
import { type SampleRide, seedRide } from "./seedRide";

const MEDIA: SampleRide["media"] = [
  { kind: "photo", text: null },
  { kind: "note", text: "Gate is shut but not locked. Close it behind you." },
  { kind: "photo", text: "Lookout over the valley" },
];

const RIDES = [
  { title: "Pine Ridge loop", ageDays: 1, media: MEDIA },
  { title: "Fire trail shakedown", ageDays: 5, media: MEDIA.slice(1), hasRoadbook: true },
  { title: "The Staircase", ageDays: 21 },
  { title: "Old coach road", ageDays: 29 },
] satisfies { title: keyof typeof SAMPLE_ROUTE_OPTIONS; ageDays: number; [option: string]: unknown }[];

/** Gives the account a month of rides and a roadbook. */
export async function seedHistory(session: HttpSession): Promise<void> {
  for (const { title, ageDays, media, hasRoadbook } of RIDES) {
    const startedAt = dayjs().subtract(ageDays, "day").startOf("day").add(7.5, "hour").add(ageDays, "minute").valueOf();
    const { id, points } = await seedRide(session, { title, startedAt, media, route: SAMPLE_ROUTE_OPTIONS[title] });
    if (hasRoadbook) {
      await session.storeRecords([
        buildRecord("roadbook", buildRoadbookFromTrack({ title, sourceRideId: id, points })),
      ]);
    }
  }
}
