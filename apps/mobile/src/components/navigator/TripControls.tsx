import { TRIP_STEP_M } from "@gravelnote/domain/routeMatching";
import { Pressable, View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { Text } from "../common/Text";
import { useShowToast } from "../common/ToastProvider";
import { HoldPressable } from "./HoldPressable";
import type { NavigatorStore } from "./navigatorStore";

const KEY_CLASSES = "min-h-[68px] flex-1 items-center justify-center rounded-2xl border-2 border-navigator-text";

export function TripControls({ store }: { store: NavigatorStore }) {
  const { haptics } = useServices();
  const showToast = useShowToast();
  const { adjustTrip, resetTrip } = store.getState();

  function renderStepKey(text: string, label: string, deltaM: number) {
    const handlePress = () => {
      haptics.playFeedback("selection");
      adjustTrip(deltaM);
    };
    return (
      <Pressable role="button" aria-label={label} onPress={handlePress} className={`${KEY_CLASSES} active:opacity-60`}>
        <KeyText text={text} />
      </Pressable>
    );
  }

  return (
    <View className="flex-row gap-2">
      {renderStepKey("−0.1", "Subtract 0.1 km from trip", -TRIP_STEP_M)}
      <HoldPressable
        label="Reset trip"
        holdLabel="Zero the trip"
        onPress={() => showToast({ message: "Hold Reset to zero the trip." })}
        onHold={resetTrip}
        className={KEY_CLASSES}
      >
        <KeyText text="Reset" />
      </HoldPressable>
      {renderStepKey("+0.1", "Add 0.1 km to trip", TRIP_STEP_M)}
    </View>
  );
}

function KeyText({ text }: { text: string }) {
  return (
    <Text variant="title" color="navigator-text">
      {text}
    </Text>
  );
}
