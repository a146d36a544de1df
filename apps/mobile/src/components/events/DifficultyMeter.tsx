import { DIFFICULTIES, type Difficulty } from "@gravelnote/domain/events";
import { clsx } from "clsx";
import { View } from "react-native";

import { Text } from "../common/Text";

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  beginner: "Beginner",
  intermediate: "Intermediate",
  advanced: "Advanced",
  expert: "Expert",
};

/** Rising bars, filled up to the difficulty, and its name. */
export function DifficultyMeter({ difficulty }: { difficulty: Difficulty }) {
  const level = DIFFICULTIES.indexOf(difficulty);
  return (
    <View className="flex-row items-center gap-1.5">
      <View aria-hidden className="flex-row items-end gap-0.5">
        {DIFFICULTIES.map((name, index) => (
          <View
            key={name}
            className={clsx("w-1 rounded-sm", index <= level ? "bg-text" : "bg-border")}
            style={{ height: 7 + index * 2.5 }}
          />
        ))}
      </View>
      <Text variant="captionStrong" className="shrink">
        {DIFFICULTY_LABELS[difficulty]}
      </Text>
    </View>
  );
}
