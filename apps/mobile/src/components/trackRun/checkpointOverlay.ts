import type { RunTally } from "../../recording/runTally";
import type { RunCheckpoint } from "../../recording/trackRunRepository";
import type { MapOverlay } from "../navigator/NavigatorMap";

export function buildCheckpointOverlay(checkpoints: readonly RunCheckpoint[], tally: RunTally | null): MapOverlay {
  return {
    circles: checkpoints,
    markers: checkpoints.map(({ id, lat, lon, code }) => {
      const isCompleted = tally?.logsByCheckpointId.has(id) ?? false;
      const accessibilityLabel = isCompleted ? `Checkpoint ${code}, logged` : `Checkpoint ${code}`;
      return { id, lat, lon, kind: "checkpoint", text: code, isCompleted, accessibilityLabel };
    }),
  };
}
