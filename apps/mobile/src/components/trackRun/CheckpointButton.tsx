import CircleCheck from "lucide-react-native/icons/circle-check";
import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import { Pressable } from "react-native";

import { Icon } from "../common/Icon";
import { Text } from "../common/Text";

const LOG_STYLE = { icon: MapPinCheck, color: "on-accent", background: "bg-accent" } as const;
const LOGGED_STYLE = { icon: CircleCheck, color: "navigator-text", background: "bg-navigator-short-leg" } as const;

type CheckpointButtonProps = { code: string; isLogged: boolean; onPress(): void };

/** The largest control of the app, because it is pressed with a glove on. */
export function CheckpointButton({ code, isLogged, onPress }: CheckpointButtonProps) {
  const { icon, color, background } = isLogged ? LOGGED_STYLE : LOG_STYLE;
  const label = isLogged ? `${code} logged` : `Log Checkpoint · ${code}`;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`min-h-[76px] flex-row items-center justify-center gap-2 rounded-2xl p-2 active:opacity-70 ${background}`}
    >
      <Icon icon={icon} size={26} color={color} />
      <Text
        variant="heavy"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="shrink text-center text-[23px] leading-[28px]"
      >
        {label}
      </Text>
    </Pressable>
  );
}
