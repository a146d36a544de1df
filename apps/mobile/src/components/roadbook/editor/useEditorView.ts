import type { LatLon } from "@gravelnote/domain/geometry";
import { createWaypoint, snapToTrack, type TurnSuggestion } from "@gravelnote/domain/roadbook";
import { useCallback, useState } from "react";

import { useServices } from "../../../contexts/ServicesContext";
import type { MapCamera } from "../../../platform/viewTypes";
import { useShowToast } from "../../common/ToastProvider";
import type { DraftEditing } from "./useDraftEditing";

/** How far from the track a tap may land, in layout points. */
const TAP_TOLERANCE = 28;
const FIT_CAMERA: MapCamera = { mode: "fit" };

type EditorMode = "list" | "add" | "review";

type EditorSheet =
  { kind: "waypoint" | "menu" | "rename" | "distance" } | { kind: "pass"; distancesM: readonly number[] };

export type EditorView = ReturnType<typeof useEditorView>;

export function getSuggestionId({ distanceM }: TurnSuggestion): string {
  return `suggestion-${distanceM}`;
}

/** What the editor shows: its mode, its open sheet, and the selection that keeps the map and the list in step. */
export function useEditorView({ track, rows, suggestions, applyEdit }: DraftEditing) {
  const { haptics } = useServices();
  const showToast = useShowToast();
  const [requestedMode, setRequestedMode] = useState<EditorMode>("list");
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [camera, setCamera] = useState(FIT_CAMERA);
  const mode = requestedMode === "review" && suggestions.length === 0 ? "list" : requestedMode;

  const openWaypoint = useCallback((waypoint: LatLon & { id: string }) => {
    setSelectedId(waypoint.id);
    setSheet({ kind: "waypoint" });
    // The fitted map already shows every waypoint.
    setCamera((current) => (current.mode === "fit" ? current : { mode: "center", center: waypoint }));
  }, []);

  function selectSuggestion(suggestion: TurnSuggestion): void {
    setSelectedId(getSuggestionId(suggestion));
    setCamera({ mode: "center", center: suggestion });
  }

  function addWaypoint(distanceM: number): void {
    const waypoint = createWaypoint(track, { distanceM });
    setSheet(null);
    if (!applyEdit({ type: "add", waypoints: [waypoint] })) return;
    haptics.playFeedback("impact");
    setRequestedMode("list");
    openWaypoint(waypoint);
  }

  function handleMapPress(position: LatLon, metresPerPoint: number): void {
    const distancesM = snapToTrack(track.line, position, TAP_TOLERANCE * metresPerPoint);
    const [distanceM] = distancesM;
    if (distancesM.length > 1) setSheet({ kind: "pass", distancesM });
    else if (distanceM !== undefined) addWaypoint(distanceM);
    else if (mode === "add") showToast({ message: "Tap closer to the track." });
  }

  /** The first press on a waypoint's marker selects its row; the second opens it. */
  function handleMarkerPress(markerId: string): void {
    if (mode === "list" && markerId === selectedId) setSheet({ kind: "waypoint" });
    setSelectedId(markerId);
  }

  function acceptSuggestions(accepted: readonly TurnSuggestion[]): void {
    const waypoints = accepted.map(({ distanceM, instruction }) => createWaypoint(track, { distanceM, instruction }));
    if (applyEdit({ type: "add", waypoints })) closeSuggestions(accepted);
  }

  function dismissSuggestions(dismissed: readonly TurnSuggestion[]): void {
    applyEdit({ type: "dismiss", suggestions: dismissed });
    closeSuggestions(dismissed);
  }

  /** Moves the review on to the next suggestion, or ends it after the last. */
  function closeSuggestions(closed: readonly TurnSuggestion[]): void {
    haptics.playFeedback("selection");
    const remaining = suggestions.filter((suggestion) => !closed.includes(suggestion));
    const next = remaining.find(({ distanceM }) => distanceM > (closed[0]?.distanceM ?? 0)) ?? remaining.at(-1);
    if (next) selectSuggestion(next);
    else showMode("list");
  }

  function showMode(nextMode: EditorMode): void {
    if (requestedMode === "review") setCamera(FIT_CAMERA);
    setRequestedMode(nextMode);
  }

  function deleteWaypoint(waypointId: string): void {
    setSheet(null);
    applyEdit({ type: "delete", waypointId });
    haptics.playFeedback("impact");
  }

  return {
    mode,
    sheet,
    camera,
    selectedId,
    selectedRow: rows.find((row) => row.waypoint.id === selectedId),
    showMode,
    showSheet: setSheet,
    closeSheet: () => setSheet(null),
    fitCamera: () => setCamera(FIT_CAMERA),
    releaseCamera: () => setCamera({ mode: "free" }),
    openWaypoint,
    addWaypoint,
    deleteWaypoint,
    handleMapPress,
    handleMarkerPress,
    selectSuggestion,
    acceptSuggestions,
    dismissSuggestions,
  };
}
