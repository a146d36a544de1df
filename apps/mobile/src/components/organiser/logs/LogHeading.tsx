import { View } from "react-native";

import { formatNumber } from "../../../formatting/quantities";
import type { CheckpointLabel } from "../../../repositories/organiser/entryRepository";
import { Figure } from "../../common/Figure";
import { Text } from "../../common/Text";

type LogHeadingProps = { riderName: string; checkpoint: CheckpointLabel | undefined; details: string[] };

export function LogHeading({ riderName, checkpoint, details }: LogHeadingProps) {
  return (
    <View>
      <View className="flex-row flex-wrap items-start justify-between gap-x-3">
        <Text variant="subheading" numberOfLines={2} className="grow basis-2/5 pt-0.5">
          {riderName}
        </Text>
        {checkpoint && (
          <Figure
            size="small"
            value={`${checkpoint.code} · ${formatNumber(checkpoint.points)}`}
            unit="pts"
            className="max-w-full"
          />
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="text-muted">
          {details.join(" · ")}
        </Text>
        {checkpoint && (
          <Text variant="caption" color="text-muted" numberOfLines={1}>
            {checkpoint.trackName}
          </Text>
        )}
      </View>
    </View>
  );
}
