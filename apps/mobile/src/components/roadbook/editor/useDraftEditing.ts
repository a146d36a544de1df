import { MAX_WAYPOINT_COUNT } from "@gravelnote/domain/limits";
import {
  applyDraftEdit,
  buildWaypointRows,
  countWaypointBytes,
  createDraftHistory,
  type DraftEdit,
  type DraftLimit,
  findExceededLimit,
  getTypingKey,
  hasRouteLength,
  listOpenSuggestions,
  recordDraftEdit,
  undoDraftEdit,
} from "@gravelnote/domain/roadbook";
import { startTransition, useCallback, useEffect, useMemo, useState } from "react";

import { UserFacingError } from "../../../api/describeError";
import { useAccount } from "../../../contexts/AccountContext";
import { formatNumber } from "../../../formatting/quantities";
import type { EditorSession } from "../../../repositories/roadbooks/openEditorSession";
import { useShowToast } from "../../common/ToastProvider";
import { createDraftWriteQueue } from "./draftWriteQueue";

const LIMIT_MESSAGES: Record<DraftLimit, string> = {
  waypointCount: `A roadbook holds up to ${formatNumber(MAX_WAYPOINT_COUNT)} waypoints.`,
  byteCount: "This roadbook is full. Shorten some notes or delete some waypoints.",
};
const WRITE_ERROR_MESSAGE = "Couldn't keep a copy of your changes. Save before you leave.";

export type DraftEditing = ReturnType<typeof useDraftEditing>;

/** Holds the draft and its undo history, and writes every change to the database so that it survives a kill. */
export function useDraftEditing(session: EditorSession) {
  const { track, trackBytes, sourceRideId } = session;
  const { roadbooks, roadbookDrafts } = useAccount();
  const showToast = useShowToast();
  const [base, setBase] = useState({ draftId: session.draftId, draft: session.baseDraft });
  const [history, setHistory] = useState(() => createDraftHistory(session.draft));
  const { draft } = history;
  const { draftId } = base;
  const hasChanges = draft !== base.draft;
  const isNew = draftId === sourceRideId;
  const hasEnoughWaypoints = hasRouteLength(draft.waypoints);

  const [writeQueue] = useState(createDraftWriteQueue);
  useEffect(() => {
    const stored = { draft, sourceOffsetM: track.sourceOffsetM };
    writeQueue
      .scheduleWrite(() =>
        hasChanges ? roadbookDrafts.storeDraft(draftId, stored) : roadbookDrafts.discardDraft(draftId),
      )
      .catch(() => showToast({ tone: "danger", message: WRITE_ERROR_MESSAGE }));
  }, [writeQueue, showToast, roadbookDrafts, draftId, draft, hasChanges, track]);

  const recordEdit = useCallback(
    (edit: DraftEdit) => setHistory((current) => recordDraftEdit(track, current, edit)),
    [track],
  );

  /** Returns false, and says why, if the edit would take the roadbook past a limit. */
  function applyEdit(edit: DraftEdit): boolean {
    const editedDraft = applyDraftEdit(track, draft, edit);
    const limit = findExceededLimit(editedDraft, trackBytes);
    if (limit && countWaypointBytes(editedDraft) > countWaypointBytes(draft)) {
      showToast({ tone: "danger", message: LIMIT_MESSAGES[limit] });
      return false;
    }
    // A text field shows its own value, so a keystroke need not wait for the rows and the maps to render.
    if (getTypingKey(edit) === null) recordEdit(edit);
    else startTransition(() => recordEdit(edit));
    return true;
  }

  /** Saves if anything is unsaved, and returns the roadbook's id. Saving replaces photo ids, so it ends the history. */
  async function saveDraft(): Promise<string> {
    if (!hasChanges && !isNew) return draftId;
    if (!hasEnoughWaypoints) throw new UserFacingError("A roadbook needs two waypoints.");
    const limit = findExceededLimit(draft, trackBytes);
    if (limit) throw new UserFacingError(LIMIT_MESSAGES[limit]);
    const saved = await writeQueue.runAfterWrites(() =>
      roadbooks.saveRoadbook({ draftId, sourceRideId, track, draft }),
    );
    setBase({ draftId: saved.roadbookId, draft: saved.draft });
    setHistory(createDraftHistory(saved.draft));
    return saved.roadbookId;
  }

  return {
    track,
    draftId,
    title: draft.title,
    rows: useMemo(() => buildWaypointRows(track, draft.waypoints), [track, draft.waypoints]),
    suggestions: useMemo(() => listOpenSuggestions(session.suggestions, draft), [session.suggestions, draft]),
    isNew,
    hasChanges,
    hasEnoughWaypoints,
    canUndo: history.previousDrafts.length > 0,
    applyEdit,
    /** Keeps its identity between renders, so that memoized rows can hold it. */
    reorderWaypoint: useCallback(
      (waypointId: string, toIndex: number) => recordEdit({ type: "reorder", waypointId, toIndex }),
      [recordEdit],
    ),
    undoEdit: () => setHistory(undoDraftEdit),
    saveDraft,
    discardDraft: () => writeQueue.runAfterWrites(() => roadbookDrafts.discardDraft(draftId)),
  };
}
