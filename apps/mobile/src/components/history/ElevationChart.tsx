import type { ElevationProfile } from "@gravelnote/domain/recording";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { formatQuantity, getMetreQuantity } from "../../formatting/quantities";
import { useThemeColors } from "../../theme/colors";
import { Text } from "../common/Text";

const WIDTH = 280;
const HEIGHT = 52;
const TOP_MARGIN = 2;
const BOTTOM_MARGIN = 8;
/** Without a minimum range, a few metres of GPS drift would be drawn as mountains. */
const MIN_ALTITUDE_RANGE_M = 60;

function buildLinePath({ samples, minAltM, maxAltM }: ElevationProfile): string {
  const startM = samples[0]?.distanceM ?? 0;
  const lengthM = Math.max(1, (samples.at(-1)?.distanceM ?? 0) - startM);
  const unitsPerMetre = (HEIGHT - TOP_MARGIN - BOTTOM_MARGIN) / Math.max(MIN_ALTITUDE_RANGE_M, maxAltM - minAltM);
  const vertices = samples.map(({ distanceM, altM }) => {
    const x = ((distanceM - startM) / lengthM) * WIDTH;
    const y = HEIGHT - BOTTOM_MARGIN - (altM - minAltM) * unitsPerMetre;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${vertices.join("L")}`;
}

export function ElevationChart({ profile }: { profile: ElevationProfile }) {
  const colors = useThemeColors();
  const linePath = buildLinePath(profile);
  const lowest = formatQuantity(getMetreQuantity(profile.minAltM));
  const highest = formatQuantity(getMetreQuantity(profile.maxAltM));
  return (
    <View
      accessible
      role="img"
      aria-label={`Elevation profile, from ${lowest} to ${highest}`}
      className="flex-row gap-2"
    >
      <View className="flex-1 justify-end">
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
          <Path d={`${linePath}V${HEIGHT}H0Z`} fill={colors["accent-muted"]} />
          <Path d={linePath} fill="none" stroke={colors.track} strokeWidth={2} strokeLinejoin="round" />
        </Svg>
      </View>
      <View className="items-end justify-between">
        <Text variant="badge" color="text-muted">
          {highest}
        </Text>
        <Text variant="badge" color="text-muted">
          {lowest}
        </Text>
      </View>
    </View>
  );
}
