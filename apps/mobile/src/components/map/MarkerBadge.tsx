import type { LucideIcon } from "lucide-react-native";
import Camera from "lucide-react-native/icons/camera";
import Check from "lucide-react-native/icons/check";
import Flag from "lucide-react-native/icons/flag";
import MapPin from "lucide-react-native/icons/map-pin";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { Text, View } from "react-native";

import type { MapMarker, MapMarkerKind } from "../../platform/viewTypes";
import { type ColorToken, useThemeColors } from "../../theme/colors";

type BadgeColors = { fill: ColorToken; content: ColorToken; ring: ColorToken };

const KIND_ICONS: Record<MapMarkerKind, LucideIcon> = {
  start: Play,
  finish: Flag,
  photo: Camera,
  note: StickyNote,
  waypoint: MapPin,
  suggestion: Plus,
  checkpoint: MapPin,
};

function getBadgeColors({ kind, isSelected, isCompleted }: MapMarker): BadgeColors {
  if (isSelected) return { fill: "accent", content: "on-accent", ring: "track-casing" };
  if (isCompleted) return { fill: "success", content: "text-inverse", ring: "track-casing" };
  if (kind === "checkpoint") return { fill: "route", content: "text-inverse", ring: "track-casing" };
  if (kind === "suggestion") return { fill: "surface", content: "accent-text", ring: "track" };
  return { fill: "text", content: "text-inverse", ring: "track-casing" };
}

function getBadgeHeight({ kind, isSelected }: MapMarker): number {
  if (isSelected) return 34;
  return kind === "suggestion" ? 22 : 28;
}

/** A round badge with the marker's text or icon. A checkpoint's badge has corners, so colour is not the only cue. */
export function MarkerBadge({ marker }: { marker: MapMarker }) {
  const colors = useThemeColors();
  const { fill, content, ring } = getBadgeColors(marker);
  const height = getBadgeHeight(marker);
  const Icon = marker.isCompleted ? Check : KIND_ICONS[marker.kind];
  const hasIcon = marker.isCompleted || !marker.text;

  return (
    <View
      className="flex-row items-center justify-center gap-0.5 border-2"
      style={{
        height,
        minWidth: height,
        paddingHorizontal: marker.text ? 4 : 0,
        borderRadius: marker.kind === "checkpoint" ? 9 : height / 2,
        borderColor: colors[ring],
        backgroundColor: colors[fill],
      }}
    >
      {hasIcon ? <Icon size={height / 2} strokeWidth={2.5} color={colors[content]} /> : null}
      {marker.text ? (
        <Text
          className="max-w-20 font-display"
          style={{ color: colors[content], fontSize: height * 0.52, lineHeight: height * 0.66 }}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {marker.text}
        </Text>
      ) : null}
    </View>
  );
}
