import Lock from "lucide-react-native/icons/lock";

import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { HoldPressable } from "./HoldPressable";

export function UnlockButton({ onUnlock }: { onUnlock(): void }) {
  return (
    <HoldPressable
      label="Hold to unlock"
      holdLabel="Unlock"
      onHold={onUnlock}
      className="min-h-[68px] flex-row items-center justify-center gap-3 rounded-2xl bg-navigator-text"
    >
      <Icon icon={Lock} size={26} color="navigator-background" />
      <Text variant="title" color="navigator-background">
        Hold to unlock
      </Text>
    </HoldPressable>
  );
}
