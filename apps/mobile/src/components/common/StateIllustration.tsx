import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { useThemeColors } from "../../theme/colors";
import { FLOATING_SHADOW } from "../../theme/shadows";
import { ContourBackground } from "./ContourBackground";
import { DottedTrail } from "./DottedTrail";
import { Icon, type IconGlyph } from "./Icon";

type StateIllustrationProps = { icon: IconGlyph; seed: string; isCompact: boolean };

/** An icon on a circle of contour lines. The compact form is the icon alone. */
export function StateIllustration({ icon, seed, isCompact }: StateIllustrationProps) {
  const colors = useThemeColors();
  const iconDisc = (
    <View style={FLOATING_SHADOW} className="h-16 w-16 items-center justify-center rounded-full bg-surface-raised">
      <Icon icon={icon} size={30} />
    </View>
  );
  if (isCompact) return iconDisc;
  return (
    <View aria-hidden className="h-[168px] w-[168px] items-center justify-center overflow-hidden rounded-full">
      <ContourBackground seed={seed} regionSize={190} />
      <Svg viewBox="0 0 168 168" style={StyleSheet.absoluteFill}>
        <DottedTrail path="M22 139C50 134 46 104 84 84S122 38 152 35" color={colors.track} />
      </Svg>
      {iconDisc}
    </View>
  );
}
