import type { TulipShape } from "@gravelnote/domain/roadbook";
import { View } from "react-native";

import { Tulip } from "./Tulip";

const TILE_PADDING = 6;

export function TulipTile({ shape, tulipSize = 52 }: { shape: TulipShape; tulipSize?: number }) {
  return (
    <View className="rounded-xl bg-surface-muted" style={{ padding: TILE_PADDING }}>
      <Tulip shape={shape} size={tulipSize} />
    </View>
  );
}
