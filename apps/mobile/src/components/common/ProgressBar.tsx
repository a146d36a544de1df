import { clampNumber } from "@gravelnote/domain/geometry";
import { clsx } from "clsx";
import { View } from "react-native";

type ProgressBarProps = { fraction: number; accessibilityLabel: string; isSquare?: boolean };

export function ProgressBar({ fraction, accessibilityLabel, isSquare }: ProgressBarProps) {
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={clsx("h-2 overflow-hidden bg-border", !isSquare && "rounded-full")}
    >
      <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
