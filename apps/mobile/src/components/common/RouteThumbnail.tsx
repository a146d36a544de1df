import type { LatLon } from "@gravelnote/domain/geometry";
import { View } from "react-native";

import { RouteOutline } from "./RouteOutline";

type RouteThumbnailProps = { segments: readonly (readonly LatLon[])[]; size?: number };

export function RouteThumbnail({ segments, size = 68 }: RouteThumbnailProps) {
  return (
    <View className="rounded-xl bg-surface-muted" style={{ width: size, height: size }}>
      <RouteOutline segments={segments} width={size} height={size} />
    </View>
  );
}
