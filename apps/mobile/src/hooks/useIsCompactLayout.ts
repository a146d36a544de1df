import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 380;
const MIN_REGULAR_HEIGHT = 700;
const MAX_REGULAR_FONT_SCALE = 1.1;

/** True on a small phone or with enlarged text, where the largest numerals would not fit. */
export function useIsCompactLayout(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT || fontScale > MAX_REGULAR_FONT_SCALE;
}
