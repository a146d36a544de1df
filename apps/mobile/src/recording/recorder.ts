import { closeInterval, createTrackState, openInterval } from "@gravelnote/domain/recording";
import { v4 as createUuid } from "uuid";

import type { Reader, Transaction } from "../db/database";
import type { Account } from "../openAccount";
import type { Services } from "../platform/services";
import { followClockChange } from "./followClockChange";
import { createMediaCapture } from "./mediaCapture";
import { getRecorderRuntime, registerActivity } from "./recorderRuntime";
import { listRecordingMedia } from "./recordingMediaRepository";
import { deleteRecording, findRecording, type Recording, upsertRecording } from "./recordingRepository";
import { saveRecording } from "./saveRecording";
import { flushUnstoredBatches } from "./storeLocationFixes";

type Dependencies = {
  account: Pick<Account, "id" | "database" | "records">;
  services: Pick<Services, "clock" | "location" | "camera" | "files">;
};

type SaveOptions = {
  title: string;
  /** Runs in the transaction that stores the ride, for records that must commit with it. */
  onSave?(transaction: Transaction, rideId: string): Promise<void>;
};

export type Recorder = ReturnType<typeof createRecorder>;

/** The commands of a recording. Each is one transaction, and all but `start` and `save` do nothing without one. */
export function createRecorder({ account, services }: Dependencies) {
  const { database, records } = account;
  const { clock, location } = services;
  const runtime = getRecorderRuntime(database, clock);
  const { deletePhotoFiles, recoverPendingPhoto, ...mediaCommands } = createMediaCapture({ account, services });

  /** Stores waiting fixes first, so that the command sees the whole track. */
  function runCommand<Result>(command: () => Promise<Result>): Promise<Result> {
    return runtime.mutex.runExclusive(async () => {
      await flushUnstoredBatches(runtime);
      return command();
    });
  }

  /** Returns the recording with any downtime before this launch excluded. */
  async function findCurrentRecording(reader: Reader): Promise<Recording | null> {
    const recording = await findRecording(reader);
    return recording && registerActivity(runtime, recording, clock.now());
  }

  /** Like `findCurrentRecording`, for a command that stores the result. */
  async function loadRecordingForUpdate(transaction: Transaction): Promise<Recording | null> {
    const storedRecording = await findRecording(transaction);
    if (!storedRecording) return null;
    const { recording } = await followClockChange(transaction, runtime, storedRecording, []);
    return registerActivity(runtime, recording, clock.now());
  }

  function updateRecording(getChanges: (recording: Recording) => Partial<Recording>): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const recording = await loadRecordingForUpdate(transaction);
      if (recording) await upsertRecording(transaction, { ...recording, ...getChanges(recording) });
    });
  }

  function endInterval(status: "paused" | "stopped"): Promise<void> {
    const intervalEndedAt = clock.now();
    return runCommand(() =>
      updateRecording(({ intervals }) => ({ status, intervals: closeInterval(intervals, intervalEndedAt) })),
    );
  }

  /** If this fails, the location task stops itself on its next batch. */
  function stopUpdates(): Promise<void> {
    return location.stopRecordingUpdates().catch(() => undefined);
  }

  return {
    ...mediaCommands,
    writeStatus: runtime.writeStatus,
    findRecording: () => findCurrentRecording(database),

    /** Resolves with the new ride's id. */
    start: ({ eventTrackId = null }: { eventTrackId?: string | null } = {}) =>
      runCommand(async () => {
        const activeRecording = await findRecording(database);
        if (activeRecording) throw new Error(`ride ${activeRecording.rideId} is already being recorded`);
        await location.startRecordingUpdates();
        const recording = createRecording(clock.now(), eventTrackId);
        await upsertRecording(database, recording);
        return recording.rideId;
      }),

    pause: () => endInterval("paused"),

    /** Pauses for Save Ride, to which the next launch returns. */
    stop: () => endInterval("stopped"),

    resume: () =>
      runCommand(async () => {
        await location.startRecordingUpdates();
        await updateRecording(({ intervals }) => ({
          status: "recording",
          intervals: openInterval(intervals, clock.now()),
        }));
      }),

    setDraftTitle: (draftTitle: string) => updateRecording(() => ({ draftTitle })),

    /** Ends the recording in any status, and resolves with the ride's id. Rejects under 2 points. */
    save: ({ title, onSave }: SaveOptions) =>
      runCommand(async () => {
        const rideId = await database.runTransaction(async (transaction) => {
          const recording = await loadRecordingForUpdate(transaction);
          if (!recording) throw new Error("save requires an active recording, got none");
          await saveRecording(transaction, records, recording, { title, now: clock.now() });
          await onSave?.(transaction, recording.rideId);
          return recording.rideId;
        });
        await stopUpdates();
        return rideId;
      }),

    discard: () =>
      runtime.mutex.runExclusive(async () => {
        const media = await listRecordingMedia(database);
        await database.runTransaction(deleteRecording);
        // Without a recording this writes nothing. It drops the waiting batches and clears writeStatus.
        await flushUnstoredBatches(runtime);
        await stopUpdates();
        await deletePhotoFiles(media);
      }),

    /** Call at launch and on each foreground: the system can have stopped updates or destroyed the camera's caller. */
    async recover(): Promise<void> {
      await runtime.mutex.runExclusive(async () => {
        // Updates restart before any write, which fails while storage is full.
        const recording = await findRecording(database);
        if (recording?.status === "recording") await location.startRecordingUpdates();
        // Downtime is not stored here: the system can still deliver delayed batches that fill it.
        await flushUnstoredBatches(runtime);
      });
      await recoverPendingPhoto();
    },
  };
}

function createRecording(startedAt: number, eventTrackId: string | null): Recording {
  return {
    rideId: createUuid(),
    eventTrackId,
    startedAt,
    status: "recording",
    intervals: openInterval([], startedAt),
    trackState: createTrackState(),
    lastActiveAt: startedAt,
    rewriteCount: 0,
    pendingPhoto: null,
    draftTitle: null,
  };
}
