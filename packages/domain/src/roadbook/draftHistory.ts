import { applyDraftEdit, type DraftEdit, type RoadbookDraft } from "./roadbookDraft";
import type { RoadbookTrack } from "./types";

const MAX_UNDO_STEP_COUNT = 200;
const TYPED_FIELDS = new Set(["note", "hazardText"]);

export type DraftHistory = {
  draft: RoadbookDraft;
  /** Oldest first. */
  previousDrafts: readonly RoadbookDraft[];
  /** Identifies the text field that the last edit typed into, or null. */
  typingKey: string | null;
};

export function createDraftHistory(draft: RoadbookDraft): DraftHistory {
  return { draft, previousDrafts: [], typingKey: null };
}

/** Applies `edit` as one undo step. Consecutive keystrokes in one field share a step. */
export function recordDraftEdit(track: RoadbookTrack, history: DraftHistory, edit: DraftEdit): DraftHistory {
  const typingKey = getTypingKey(edit);
  const isSameStep = typingKey !== null && typingKey === history.typingKey;
  return {
    draft: applyDraftEdit(track, history.draft, edit),
    previousDrafts: isSameStep
      ? history.previousDrafts
      : [...history.previousDrafts, history.draft].slice(-MAX_UNDO_STEP_COUNT),
    typingKey,
  };
}

export function undoDraftEdit(history: DraftHistory): DraftHistory {
  const draft = history.previousDrafts.at(-1);
  return draft ? { draft, previousDrafts: history.previousDrafts.slice(0, -1), typingKey: null } : history;
}

/** Identifies the text field that `edit` types into. Returns null for any other edit. */
export function getTypingKey(edit: DraftEdit): string | null {
  if (edit.type !== "update") return null;
  const fields = Object.keys(edit.details);
  return fields.every((field) => TYPED_FIELDS.has(field)) ? `${edit.waypointId}:${fields.join()}` : null;
}
