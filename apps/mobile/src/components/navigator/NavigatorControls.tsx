import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import type { NavigatorStore } from "./navigatorStore";
import { TripControls } from "./TripControls";
import { UnlockButton } from "./UnlockButton";

type NavigatorControlsProps = {
  store: NavigatorStore;
  isMapShown: boolean;
  primaryAction?: ReactNode;
  finishActions: ReactNode;
};

/** The bar at the bottom. On a short screen, the primary action and the map take the trip controls' space. */
export function NavigatorControls({ store, isMapShown, primaryAction, finishActions }: NavigatorControlsProps) {
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const isFinished = useStore(store, ({ navigation }) => navigation.phase === "finished");
  const isTouchLocked = useStore(store, (state) => state.isTouchLocked);

  function renderControls() {
    if (isTouchLocked) return <UnlockButton onUnlock={() => store.getState().setTouchLocked(false)} />;
    if (isFinished) return <View className="flex-row gap-2">{finishActions}</View>;
    return isShortScreen && (primaryAction || isMapShown) ? null : <TripControls store={store} />;
  }

  const controls = renderControls();
  if (!primaryAction && !controls) return <View style={{ height: insets.bottom }} />;
  return (
    <View
      className="gap-2 border-navigator-text border-t-2 px-2.5 pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {primaryAction}
      {controls}
    </View>
  );
}
