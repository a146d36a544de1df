import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { useServices } from "../../contexts/ServicesContext";

/** Longer than the platform's default, because a glove on a vibrating bike lingers. */
export const HOLD_DELAY_MS = 700;

type HoldPressableProps = {
  label: string;
  /** Names the long press for screen readers. */
  holdLabel: string;
  onPress?(): void;
  onHold(): void;
  className?: string;
  children: ReactNode;
};

/** A button with a long press, which a haptic confirms. */
export function HoldPressable({ label, holdLabel, onPress, onHold, className, children }: HoldPressableProps) {
  const { haptics } = useServices();

  function handleHold() {
    haptics.playFeedback("selection");
    onHold();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: "longpress", label: holdLabel }]}
      onAccessibilityAction={handleHold}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => onPress?.()}
      onLongPress={handleHold}
      className={clsx("active:opacity-60", className)}
    >
      {children}
    </Pressable>
  );
}
