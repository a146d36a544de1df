import type { FinishOutcome } from "@gravelnote/domain/events";

import type { Transaction } from "../db/database";
import type { Account } from "../openAccount";
import type { Recorder } from "./recorder";
import { findRecording, type Recording } from "./recordingRepository";
import { computeRunTally } from "./runTally";
import { canSaveRecording } from "./saveRecording";
import { deleteTrackRun, findTrackRun, replaceTrackRun, type TrackRun } from "./trackRunRepository";

export type RunObstacle =
  | { status: "notJoined" | "notDownloaded" | "locationBlocked" }
  | { status: "recordingRide"; recording: Recording }
  | { status: "runningOtherTrack"; otherRun: TrackRun };

export type RunSummary = {
  eventId: string;
  trackName: string;
  rideId: string;
  outcome: FinishOutcome;
  checkpointCount: number;
  loggedCount: number;
  points: number;
};

type RunRequest = { eventId: string; trackId: string; isLocationBlocked: boolean };
type OpenResult = { status: "running"; run: TrackRun } | RunObstacle;

type Dependencies = {
  account: Pick<Account, "database" | "events" | "downloads" | "checkpointLogs" | "completions">;
  recorder: Recorder;
};

/** The commands of a Track Run, which is a recording together with an event track. */
export function createTrackRunner({ account, recorder }: Dependencies) {
  const { database, events, downloads, checkpointLogs, completions } = account;

  async function startRun({ eventId, trackId, isLocationBlocked }: RunRequest): Promise<OpenResult> {
    const event = await events.getEvent(eventId);
    if (!event?.categoryId) return { status: "notJoined" };
    const trackName = event.tracks.find(({ id }) => id === trackId)?.name;
    const download = await downloads.getTrack(eventId, trackId);
    if (trackName === undefined || !download) return { status: "notDownloaded" };
    if (isLocationBlocked) return { status: "locationBlocked" };

    const otherRun = await findTrackRun(database);
    if (otherRun) return { status: "runningOtherTrack", otherRun };
    const recording = await findRecording(database);
    if (recording) return { status: "recordingRide", recording };

    // The row has no effect until the recording exists, so a kill between the two writes leaves no run.
    const run = { eventId, trackId, trackName, ...download };
    await database.runTransaction((transaction) => replaceTrackRun(transaction, run));
    return { status: "running", run: { ...run, rideId: await recorder.start({ eventTrackId: trackId }) } };
  }

  return {
    /** Returns to the track's run if it is in progress, whatever has changed since its start. Otherwise starts one. */
    async openRun(request: RunRequest): Promise<OpenResult> {
      const run = await findTrackRun(database);
      if (run?.trackId !== request.trackId) return startRun(request);
      // A run that cannot record must still open, so that it can be finished. Its screen offers Resume.
      const isPaused = (await findRecording(database))?.status !== "recording";
      if (isPaused) await recorder.resume().catch(() => undefined);
      return { status: "running", run };
    },

    /** Saves the ride, stores the completion if one is due, and ends the run, in one transaction. */
    async finishRun({ eventId, trackId, trackName, rideId, checkpoints }: TrackRun): Promise<RunSummary> {
      const { loggedCount, points } = computeRunTally(checkpoints, await checkpointLogs.listLogs(eventId));
      let outcome: FinishOutcome = "noCheckpointLogged";

      async function closeRun(transaction: Transaction): Promise<void> {
        const finishedRun = { eventId, trackId, rideId, loggedCheckpointCount: loggedCount };
        outcome = await completions.completeTrack(transaction, finishedRun);
        await deleteTrackRun(transaction);
      }

      // There is no recording if the point limit has already saved the ride.
      const recording = await findRecording(database);
      if (recording && canSaveRecording(recording)) {
        await recorder.save({ title: trackName, onSave: closeRun });
      } else {
        await database.runTransaction(closeRun);
        await recorder.discard();
      }
      return { eventId, trackName, rideId, outcome, checkpointCount: checkpoints.length, loggedCount, points };
    },
  };
}
