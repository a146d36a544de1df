import { View } from "react-native";

import { SectionLabel } from "../../common/SectionLabel";
import { Text } from "../../common/Text";

const EXAMPLES = [
  { effect: "Bold", source: "**fuel**" },
  { effect: "Heading", source: "## Sunday" },
  { effect: "List", source: "- spare tube" },
  { effect: "Link", source: "[map](https://…)" },
];

export function MarkdownGuide() {
  return (
    <View className="gap-1.5 rounded-2xl bg-surface-muted p-4">
      <SectionLabel title="Formatting" />
      {EXAMPLES.map(({ effect, source }) => (
        <View key={effect} className="flex-row justify-between gap-3">
          <Text variant="caption" color="text-muted">
            {effect}
          </Text>
          <Text variant="captionStrong">{source}</Text>
        </View>
      ))}
    </View>
  );
}
