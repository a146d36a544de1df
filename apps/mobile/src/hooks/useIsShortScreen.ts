import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** True when few lines of text fit on the screen: on a short phone, or with much enlarged text. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < MIN_REGULAR_HEIGHT;
}
