import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 720;
const MAX_REGULAR_FONT_SCALE = 1.15;

/** True on a small phone or with large text, where the ride panel must use less space. */
export function useIsCompactWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT || fontScale > MAX_REGULAR_FONT_SCALE;
}
