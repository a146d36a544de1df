import type { ReactNode } from "react";
import { FlatList, View } from "react-native";

import { formatCount } from "../../formatting/quantities";
import type { RunTally } from "../../recording/runTally";
import type { RunCheckpoint } from "../../recording/trackRunRepository";
import { BottomSheet } from "../common/BottomSheet";
import { Divider } from "../common/Divider";
import { ProgressBar } from "../common/ProgressBar";
import { SectionLabel } from "../common/SectionLabel";
import type { NavigatorStore } from "../navigator/navigatorStore";
import { CheckpointRow } from "./CheckpointRow";

type CheckpointSheetProps = {
  checkpoints: readonly RunCheckpoint[];
  tally: RunTally;
  store: NavigatorStore;
  timeZone: string | undefined;
  onLog(checkpoint: RunCheckpoint): void;
  onClose(): void;
  /** A sheet or dialog to show over this one. */
  children: ReactNode;
};

export function CheckpointSheet(props: CheckpointSheetProps) {
  const { checkpoints, tally, store, timeZone, onLog, onClose, children } = props;
  return (
    <BottomSheet title="Checkpoints" isScrollable={false} onClose={onClose}>
      <View className="gap-2 px-4 pb-2">
        <SectionLabel
          title={`${tally.loggedCount} of ${checkpoints.length} logged`}
          detail={formatCount(tally.points, "point")}
        />
        <ProgressBar fraction={tally.loggedCount / checkpoints.length} accessibilityLabel="Checkpoints logged" />
      </View>
      {/* A FlashList cannot take the height of its content, as a sheet needs. */}
      <FlatList
        className="grow-0"
        contentContainerClassName="px-4"
        data={checkpoints}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: checkpoint }) => (
          <CheckpointRow
            checkpoint={checkpoint}
            log={tally.logsByCheckpointId.get(checkpoint.id)}
            store={store}
            timeZone={timeZone}
            onLog={() => onLog(checkpoint)}
          />
        )}
      />
      {children}
    </BottomSheet>
  );
}
