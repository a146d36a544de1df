import type { MapLine } from "../../platform/viewTypes";
import type { ColorToken } from "../../theme/colors";

// Shared by the SVG map and the Mapbox map. Lengths are in layout points.

type LineStyle = {
  color: ColorToken;
  width: number;
  casingWidth: number;
  opacity: number;
  /** Dash and gap lengths, in multiples of `width`. */
  dashPattern?: number[];
};

export const LINE_STYLES: Record<MapLine["variant"], LineStyle> = {
  track: { color: "track", width: 4.5, casingWidth: 8, opacity: 1 },
  muted: { color: "text-muted", width: 3, casingWidth: 0, opacity: 0.55 },
  guide: { color: "route", width: 3.5, casingWidth: 0, opacity: 1, dashPattern: [0.5, 2] },
};

export const RADIUS_STYLE = { color: "route", fillOpacity: 0.12, outlineWidth: 1.5 } as const;

export const DOT_STYLE = { color: "text", diameter: 6, casingDiameter: 9 } as const;

export const POSITION_HALO_OPACITY = 0.18;
