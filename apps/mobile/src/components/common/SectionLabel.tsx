import { clsx } from "clsx";
import { View } from "react-native";

import { Text } from "./Text";

type SectionLabelProps = { title: string; detail?: string; className?: string };

export function SectionLabel({ title, detail, className }: SectionLabelProps) {
  return (
    <View className={clsx("flex-row flex-wrap items-center justify-between gap-x-3", className)}>
      <Text role="heading" variant="label" color="text-muted">
        {title}
      </Text>
      {detail && (
        <Text variant="label" color="text-muted">
          {detail}
        </Text>
      )}
    </View>
  );
}
