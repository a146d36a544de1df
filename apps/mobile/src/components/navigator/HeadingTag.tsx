import { clsx } from "clsx";
import { View } from "react-native";

import { Text } from "../common/Text";
import { formatHeading } from "../roadbook/waypointLabels";

type HeadingTagProps = { headingDeg: number; isLarge?: boolean; className?: string };

export function HeadingTag({ headingDeg, isLarge, className }: HeadingTagProps) {
  return (
    <View className={clsx("bg-navigator-heading px-1.5", className)}>
      <Text
        variant="display"
        color="navigator-on-heading"
        className={isLarge ? "text-[26px] leading-[32px]" : "text-[19px] leading-[24px]"}
      >
        {formatHeading(headingDeg)}
      </Text>
    </View>
  );
}
