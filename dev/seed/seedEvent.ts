import { HOUR_MS } from "@gravelnote/domain/durations";
import { getPositionAtDistance, measurePolyline } from "@gravelnote/domain/geometry";
import { DEFAULT_CHECKPOINT_RADIUS_M } from "@gravelnote/domain/limits";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { buildRecord } from "../../test/apiRecords";
import type { HttpSession } from "../../test/httpSession";
import { generateSampleRoute, type SampleRouteOptions } from "../sample-rides";
import { buildSampleRoadbook } from "./sampleRoadbook";
import { SAMPLE_PHOTO } from "./seedRide";

export type TrackOptions = {
  name: string;
  difficulty: Schemas["Difficulty"];
  route: SampleRouteOptions;
  /** One checkpoint for each element, spread evenly between the start and the finish. */
  checkpointPoints: number[];
};

export type EventOptions = Partial<Schemas["EventData"]> & {
  categoryNames?: string[];
  tracks?: TrackOptions[];
};

export type SeededEvent = Awaited<ReturnType<typeof seedEvent>>;
export type SeededTrack = ReturnType<typeof buildTrack>;
export type SeededCheckpoint = SeededTrack["checkpoints"][number];

const CHECKPOINTS_PER_PUSH = 100;

const DEFAULT_TRACK: TrackOptions = {
  name: "Creek Road",
  difficulty: "beginner",
  route: { seed: 21, lengthM: 3000 },
  checkpointPoints: [10, 20],
};

function buildTrack(eventId: string, options: TrackOptions, order: number) {
  const { name, difficulty, checkpointPoints } = options;
  const route = generateSampleRoute(options.route);
  const { roadbook, photo } = buildSampleRoadbook(name, route);
  const track = buildRecord("eventTrack", {
    eventId,
    name,
    difficulty,
    roadbookId: roadbook.id,
    order,
    archived: false,
  });
  const line = measurePolyline(route);
  const checkpoints = checkpointPoints.map((points, index) => {
    const { lat, lon } = getPositionAtDistance(line, (line.lengthM * (index + 1)) / (checkpointPoints.length + 1));
    const code = `CP${index + 1}`;
    const radiusM = DEFAULT_CHECKPOINT_RADIUS_M;
    return buildRecord("checkpoint", {
      trackId: track.id,
      code,
      lat,
      lon,
      radiusM,
      points,
      order: index,
      archived: false,
    });
  });
  return { ...track, route, roadbook, photo, checkpoints };
}

/** Stores an event as its organiser's phone would. By default it is published and live, with one short track. */
export async function seedEvent(organiser: HttpSession, options: EventOptions = {}) {
  const { categoryNames = ["Adventure twin", "Enduro"], tracks: trackOptions = [DEFAULT_TRACK], ...fields } = options;
  const event = buildRecord<"event", Schemas["EventData"]>("event", {
    name: "High Country Rally",
    description: "Gazetted roads and fire trails, navigated by roadbook.",
    locationText: "Mansfield, VIC",
    startsAt: Date.now() - 6 * HOUR_MS,
    endsAt: Date.now() + 6 * HOUR_MS,
    timezone: "Australia/Melbourne",
    publication: "published",
    safetyInfo: null,
    hasRecovery: false,
    hasMedical: false,
    ...fields,
  });
  const categories = categoryNames.map((name, order) =>
    buildRecord("category", { eventId: event.id, name, order, archived: false }),
  );
  const tracks = trackOptions.map((track, order) => buildTrack(event.id, track, order));

  await organiser.storeRecords([event, ...categories]);
  for (const { route: _route, roadbook, photo, checkpoints, ...track } of tracks) {
    await organiser.storeRecords([roadbook, photo, track]);
    for (let start = 0; start < checkpoints.length; start += CHECKPOINTS_PER_PUSH) {
      await organiser.storeRecords(checkpoints.slice(start, start + CHECKPOINTS_PER_PUSH));
    }
    await organiser.uploadPhoto(photo.id, SAMPLE_PHOTO);
  }
  const checkpoints = tracks.flatMap((track) => track.checkpoints);
  return { id: event.id, organiser, record: event, categories, tracks, checkpoints };
}

export async function postUpdate(
  event: SeededEvent,
  update: Omit<Schemas["EventUpdateData"], "eventId">,
): Promise<void> {
  await event.organiser.storeRecords([buildRecord("eventUpdate", { eventId: event.id, ...update })]);
}
