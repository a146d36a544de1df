import { HOUR_MS } from "@gravelnote/domain/durations";
import { offsetPosition } from "@gravelnote/domain/geometry";

import { type HttpSession, signUp } from "../../test/httpSession";
import { createRandom } from "../sample-rides/random";
import { getFinishedEventOptions, getLiveEventOptions, getUpcomingEventOptions } from "./sampleEvents";
import {
  awardPrize,
  buildCompletion,
  joinEvent,
  logCheckpoints,
  publishResults,
  recordManualLog,
  reviewLogs,
} from "./seedEntry";
import { postUpdate, type SeededEvent, type SeededTrack, seedEvent } from "./seedEvent";

const ENTRANT_NAMES = [
  ...["Mia Kowalski", "Tom Nguyen", "Priya Raman", "Jack O'Connell", "Sofia Marchetti", "Lachlan Reid"],
  ...["Hana Sato", "Dylan Brooks", "Amira Haddad", "Noah Petersen", "Zoë Fraser", "Mateo Silva"],
];

type SampleSessions = { organiser: HttpSession; rider: HttpSession };

/** Logs the first `logCount` checkpoints of a track near their centres, and completes the track if that is all. */
async function rideTrack(
  event: SeededEvent,
  rider: HttpSession,
  track: SeededTrack,
  { logCount, seed }: { logCount: number; seed: number },
): Promise<string[]> {
  const random = createRandom(seed);
  let loggedAt = (event.record.data.startsAt ?? 0) + (track.data.order * 3 + random.drawUniform(0, 1)) * HOUR_MS;
  const logIds = await logCheckpoints(event, rider, track.checkpoints.slice(0, logCount), (checkpoint) => {
    const distanceM = random.drawUniform(5, 70);
    loggedAt = Math.round(loggedAt + random.drawUniform(0.15, 0.3) * HOUR_MS);
    const position = offsetPosition(checkpoint.data, random.drawUniform(0, 360), distanceM);
    return { ...position, distanceM, loggedAt, accuracyM: Math.round(random.drawUniform(3, 12)) };
  });
  if (logCount >= track.checkpoints.length) await rider.storeRecords([buildCompletion(event, rider, track.id)]);
  return logIds;
}

/** Joins each entrant and rides `tracks` with them. Some stop one or two checkpoints short. */
async function rideTracks(event: SeededEvent, entrants: HttpSession[], tracks: SeededTrack[]): Promise<string[]> {
  const logIds: string[] = [];
  for (const [index, entrant] of entrants.entries()) {
    await joinEvent(event, entrant, index % event.categories.length);
    for (const track of tracks) {
      const logCount =
        track.checkpoints.length - ((index * (track.data.order + 1)) % 5 === 4 ? 2 : Number(index % 3 === 2));
      logIds.push(...(await rideTrack(event, entrant, track, { logCount, seed: index * 10 + track.data.order })));
    }
  }
  return logIds;
}

async function seedFinishedEvent({ organiser, rider }: SampleSessions, entrants: HttpSession[]): Promise<SeededEvent> {
  const event = await seedEvent(organiser, getFinishedEventOptions());
  const [rejectedLogId = "", ...acceptedLogIds] = await rideTracks(event, [rider, ...entrants], event.tracks);
  await reviewLogs(event, acceptedLogIds);
  await reviewLogs(event, [rejectedLogId], { review: "rejected", reason: "Logged from the highway, not the track." });
  for (const { riderId, rank } of await publishResults(event)) {
    if (rank === 1) await awardPrize(event, riderId, "A set of rally tyres");
  }
  const body = "Thanks to everyone who rode. Prizes can be collected from the **Forrest hall** until 6 pm.";
  await postUpdate(event, { title: "Results are out", body, postedAt: Date.now() - 2.5 * HOUR_MS });
  return event;
}

/** Gives the first entrants one log each that the organiser must look at, and one a manual log. */
async function seedFlaggedLogs(event: SeededEvent, entrants: HttpSession[]): Promise<void> {
  const checkpoint = event.checkpoints.at(-1);
  if (!checkpoint) throw new Error(`event ${event.id} has no checkpoint`);
  const faults = [{ mocked: true }, { accuracyM: 48 }, offsetPosition(checkpoint.data, 90, 320)];
  for (const [index, entrant] of entrants.slice(0, faults.length + 1).entries()) {
    const fault = faults[index];
    if (fault) await logCheckpoints(event, entrant, [checkpoint], () => fault);
    else await recordManualLog(event, entrant, checkpoint);
  }
}

async function seedLiveEvent({ organiser, rider }: SampleSessions, entrants: HttpSession[]): Promise<SeededEvent> {
  const event = await seedEvent(organiser, getLiveEventOptions());
  await reviewLogs(event, await rideTracks(event, [rider], event.tracks.slice(0, 1)));
  await rideTracks(event, entrants, event.tracks.slice(0, 2));
  await seedFlaggedLogs(event, entrants);
  await postUpdate(event, {
    title: "Rider briefing",
    body: "Before you leave the showground:\n\n- Download the event while you have coverage\n- Close every gate you open\n- Give way to horses",
    postedAt: Date.now() - 30 * HOUR_MS,
  });
  await postUpdate(event, {
    title: "Bridge at km 14 is open again",
    body: "Ridge Run follows the original line today. **Fuel** is at the second checkpoint.",
    postedAt: Date.now() - 2 * HOUR_MS,
  });
  return event;
}

async function seedUpcomingEvent({ organiser }: SampleSessions, entrants: HttpSession[]): Promise<SeededEvent> {
  const event = await seedEvent(organiser, getUpcomingEventOptions());
  await rideTracks(event, entrants.slice(0, 7), []);
  const body = "Three tracks this year, with a new beginner loop.";
  await postUpdate(event, { title: "Entries are open", body, postedAt: Date.now() - 72 * HOUR_MS });
  return event;
}

/** Stores a finished and a live event that `rider` has joined, and an upcoming one, each with other entrants. */
export async function seedSampleEvents(apiUrl: string, logins: SampleSessions) {
  const entrants = await Promise.all(ENTRANT_NAMES.map((displayName) => signUp(apiUrl, { displayName })));
  return {
    finished: await seedFinishedEvent(logins, entrants),
    live: await seedLiveEvent(logins, entrants),
    upcoming: await seedUpcomingEvent(logins, entrants),
  };
}
