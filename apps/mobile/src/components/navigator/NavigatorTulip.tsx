import type { TulipShape } from "@gravelnote/domain/roadbook";

import { useThemeColors } from "../../theme/colors";
import { Tulip } from "../roadbook/Tulip";

export function NavigatorTulip({ shape, size }: { shape: TulipShape; size: number }) {
  const colors = useThemeColors();
  return (
    <Tulip shape={shape} size={size} routeColor={colors["navigator-route"]} roadColor={colors["navigator-text"]} />
  );
}
