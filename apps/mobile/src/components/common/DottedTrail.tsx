import { Path } from "react-native-svg";

/** A decorative dotted line inside an `Svg`. */
export function DottedTrail({ path, color }: { path: string; color: string }) {
  return <Path d={path} fill="none" stroke={color} strokeWidth={3.5} strokeLinecap="round" strokeDasharray="1.5 8.5" />;
}
