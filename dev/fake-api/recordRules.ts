import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { createConflictError, createInvalidFieldError } from "./errors";
import type { DataOfType, FakeState, RecordKey, RecordOfType, RecordType } from "./state";

export type WriteContext = { state: FakeState; userId: string; id: string };

/** The counterpart of the server's `record.Rules`. A hook refuses a record by throwing an `ApiError`. */
export type RecordRules<Type extends RecordType> = {
  schemaName: keyof Schemas;
  /** The only route that accepts the type. Defaults to /sync/push. */
  route?: string;
  isImmutable?: boolean;
  isDeletable?: boolean;
  deriveId?(data: DataOfType<Type>, ownerId: string): string;
  getParent?(data: DataOfType<Type>): RecordKey;
  /** Returns true if the stored version supersedes the pushed one, whatever their `updatedAt`. */
  isStoredVersionFinal?(stored: RecordOfType<Type>, pushed: RecordOfType<Type>): boolean;
  validateWrite?(context: WriteContext, data: DataOfType<Type>): void;
  afterWrite?(context: WriteContext, data: DataOfType<Type>): void;
  validateDelete?(context: WriteContext): void;
};

export type RulesByType = { [Type in RecordType]?: RecordRules<Type> };

export const coreRules: RulesByType = {
  profile: {
    schemaName: "ProfileRecord",
    validateWrite({ userId, id }) {
      if (id !== userId) throw createInvalidFieldError("id", "must be the caller's user id");
    },
    afterWrite({ state, userId }, { displayName }) {
      const account = state.accountsById.get(userId);
      if (account) account.user.displayName = displayName?.trim() || null;
    },
  },
  ride: { schemaName: "RideRecord", isDeletable: true },
  trackChunk: {
    schemaName: "TrackChunkRecord",
    isImmutable: true,
    getParent: ({ rideId }) => ({ type: "ride", id: rideId }),
  },
  media: {
    schemaName: "MediaRecord",
    isDeletable: true,
    getParent({ rideId, roadbookId }) {
      if (rideId && !roadbookId) return { type: "ride", id: rideId };
      if (roadbookId && !rideId) return { type: "roadbook", id: roadbookId };
      throw createInvalidFieldError("data.rideId", "exactly one of rideId and roadbookId must be set");
    },
  },
  roadbook: {
    schemaName: "RoadbookRecord",
    isDeletable: true,
    validateDelete({ state, id }) {
      if (state.listData("eventTrack").some((track) => track.roadbookId === id && !track.archived)) {
        throw createConflictError("roadbook_attached");
      }
    },
  },
};
