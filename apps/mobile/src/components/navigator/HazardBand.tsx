import { clsx } from "clsx";
import { View } from "react-native";

import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import { Text } from "../common/Text";

const MAX_ONE_LINE_LENGTH = 24;
const MAX_TWO_LINE_LENGTH = 60;

/** A longer hazard is set in smaller type, so that all of it is on screen. */
function getTextClasses(length: number, isCurrent: boolean, isShortScreen: boolean): string {
  if (isCurrent && length <= MAX_ONE_LINE_LENGTH) return "text-[28px] leading-[32px]";
  if (isCurrent && (length <= MAX_TWO_LINE_LENGTH || !isShortScreen)) return "text-[21px] leading-[24px]";
  return "text-[17px] leading-[20px]";
}

/** A hazard across a tile's whole width. It is safety information, so it is never truncated. */
export function HazardBand({ hazard, isCurrent = false }: { hazard: string; isCurrent?: boolean }) {
  const isShortScreen = useIsShortScreen();
  return (
    <View className={clsx("px-3 py-1", isCurrent ? "bg-navigator-hazard" : "border-navigator-text border-t")}>
      <Text
        variant="display"
        color={isCurrent ? "navigator-on-hazard" : "navigator-hazard-text"}
        className={clsx("uppercase", getTextClasses(hazard.length, isCurrent, isShortScreen))}
      >
        {hazard}
      </Text>
    </View>
  );
}
