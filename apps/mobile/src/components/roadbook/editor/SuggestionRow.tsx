import {
  buildTulipShape,
  measureRiddenTurn,
  type RoadbookTrack,
  type TurnSuggestion,
} from "@gravelnote/domain/roadbook";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { useMemo } from "react";
import { Pressable, View } from "react-native";

import { Card } from "../../common/Card";
import { Figure } from "../../common/Figure";
import { IconButton } from "../../common/IconButton";
import { Text } from "../../common/Text";
import { TulipTile } from "../TulipTile";
import { formatRoadbookKm, INSTRUCTION_LABELS } from "../waypointLabels";

type SuggestionRowProps = {
  track: RoadbookTrack;
  suggestion: TurnSuggestion;
  isSelected: boolean;
  onSelect(): void;
  onAccept(): void;
  onDismiss(): void;
};

export function SuggestionRow({ track, suggestion, isSelected, onSelect, onAccept, onDismiss }: SuggestionRowProps) {
  const { distanceM, instruction } = suggestion;
  const shape = useMemo(
    () => buildTulipShape(measureRiddenTurn(track.line, distanceM), { instruction, otherRoadAnglesDeg: [] }, false),
    [track, distanceM, instruction],
  );
  const name = `${INSTRUCTION_LABELS[instruction]} at ${formatRoadbookKm(distanceM)} km`;
  return (
    <Card padding="compact" isSelected={isSelected} className="mb-2 flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={`Show ${name}`}
        onPress={() => onSelect()}
        className="flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        <TulipTile shape={shape} />
        <View className="flex-1">
          <Figure value={formatRoadbookKm(distanceM)} unit="km" size="small" />
          <Text variant="bodyStrong">{INSTRUCTION_LABELS[instruction]}</Text>
        </View>
      </Pressable>
      <IconButton icon={X} label={`Dismiss ${name}`} color="text-muted" onPress={onDismiss} />
      <IconButton icon={Check} label={`Accept ${name}`} variant="filled" color="success" onPress={onAccept} />
    </Card>
  );
}
