import { clsx } from "clsx";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Schemas } from "../../api/schemas";
import { formatCount, formatNumber } from "../../formatting/quantities";
import { Badge } from "../common/Badge";
import { Card } from "../common/Card";
import { Figure } from "../common/Figure";
import { Text } from "../common/Text";

const PODIUM_RANK_COUNT = 3;
const NO_BREAK_SPACE = "\u00A0";

export function formatRiderName(displayName: string | null): string {
  return displayName ?? "Unnamed rider";
}

type ResultRowProps = {
  result: Schemas["Result"];
  isOwn?: boolean;
  onPress?(): void;
  /** Badges that follow the prize. */
  children?: ReactNode;
};

export function ResultRow({ result, isOwn, onPress, children }: ResultRowProps) {
  const { rank, points, prize, checkpointCount, tracksCompleted } = result;
  const name = `${formatRiderName(result.displayName)}${isOwn ? " (you)" : ""}`;
  const trackCountLabel = formatCount(tracksCompleted, "track").replace(" ", NO_BREAK_SPACE);
  const isOnPodium = rank <= PODIUM_RANK_COUNT && points > 0;
  return (
    <Card
      padding="compact"
      isSelected={isOwn}
      onPress={onPress}
      accessibilityLabel={`Rank ${rank}, ${name}, ${formatCount(points, "point")}${prize ? `, ${prize}` : ""}`}
      className="flex-row items-center gap-3"
    >
      <View
        className={clsx(
          "h-10 min-w-10 items-center justify-center rounded-xl px-1",
          isOnPodium ? "bg-text" : "bg-surface-muted",
        )}
      >
        <Text variant="heading" color={isOnPodium ? "text-inverse" : "text"} aria-label={`Rank ${rank}`}>
          {rank}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="text-muted">
          {`${formatCount(checkpointCount, "checkpoint")}, ${trackCountLabel}`}
        </Text>
        {(prize || children) && (
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {prize && <Badge label={prize} tone="accent" icon={Trophy} />}
            {children}
          </View>
        )}
      </View>
      <Figure value={formatNumber(points)} unit="pts" size="small" />
    </Card>
  );
}
