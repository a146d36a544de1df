import type { LatLon } from "@gravelnote/domain/geometry";

export type MapLine = {
  id: string;
  /** Nothing is drawn between segments. Memoize this array: a new one is serialized again. */
  segments: readonly (readonly LatLon[])[];
  variant: "track" | "muted" | "guide";
};

export type MapMarkerKind = "start" | "finish" | "photo" | "note" | "waypoint" | "suggestion" | "checkpoint";

export type MapMarker = LatLon & {
  id: string;
  kind: MapMarkerKind;
  accessibilityLabel: string;
  /** A waypoint's number or a checkpoint's code. */
  text?: string;
  isSelected?: boolean;
  isCompleted?: boolean;
};

export type MapCircle = LatLon & { id: string; radiusM: number };

export type MapPosition = LatLon & { accuracyM: number; headingDeg: number | null };

/** "fit" frames every line, marker and circle. "follow" centres on `position`. */
export type MapCamera = { mode: "fit" } | { mode: "follow" } | { mode: "center"; center: LatLon } | { mode: "free" };

type MapPadding = { top: number; right: number; bottom: number; left: number };

/** The map fills its parent. */
export type MapViewProps = {
  accessibilityLabel: string;
  camera: MapCamera;
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
  circles?: readonly MapCircle[];
  position?: MapPosition | null;
  /** The area that overlays cover, which the camera keeps clear. */
  padding?: MapPadding;
  /** Defaults to true. */
  isInteractive?: boolean;
  /** `metresPerPoint` is the scale at the press, for converting a touch tolerance into metres. */
  onPress?(position: LatLon, metresPerPoint: number): void;
  onMarkerPress?(markerId: string): void;
  /** Called when the user pans or zooms. The caller then switches `camera` to "free". */
  onUserMove?(): void;
};

/** `value` is wall-clock text with no time zone: "YYYY-MM-DD" for a date, "HH:mm" for a time. */
export type DateTimeInputProps = {
  mode: "date" | "time";
  value: string;
  accessibilityLabel: string;
  onChange(value: string): void;
};
