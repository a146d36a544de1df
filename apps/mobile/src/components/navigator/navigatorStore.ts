import { getSignalStatus, type SignalStatus } from "@gravelnote/domain/recording";
import type { RoadbookRow } from "@gravelnote/domain/roadbook";
import {
  adjustTrip,
  applyFix,
  computeReadout,
  INITIAL_NAVIGATION_STATE,
  type IndexedRoute,
  type NavigationReadout,
  type NavigationState,
  resetTrip,
  selectWaypoint,
} from "@gravelnote/domain/routeMatching";
import { createStore, type StoreApi } from "zustand";

import type { Clock, LiveFix } from "../../platform/deviceTypes";

export type NavigatorState = {
  route: IndexedRoute;
  rows: readonly RoadbookRow[];
  navigation: NavigationState;
  readout: NavigationReadout;
  latestFix: LiveFix | null;
  signalStatus: SignalStatus;
  isTouchLocked: boolean;
  receiveFix(fix: LiveFix): void;
  refreshSignalStatus(): void;
  adjustTrip(deltaM: number): void;
  resetTrip(): void;
  selectWaypoint(waypointIndex: number): void;
  restartNavigation(): void;
  setTouchLocked(isTouchLocked: boolean): void;
};

export type NavigatorStore = StoreApi<NavigatorState>;

type NavigatorStoreDependencies = {
  route: IndexedRoute;
  rows: readonly RoadbookRow[];
  initialNavigation: NavigationState;
  clock: Clock;
};

/** Holds one run of the Navigator. Components select from it, so that a fix re-renders only the values it changes. */
export function createNavigatorStore({
  route,
  rows,
  initialNavigation,
  clock,
}: NavigatorStoreDependencies): NavigatorStore {
  const withReadout = (navigation: NavigationState) => ({ navigation, readout: computeReadout(route, navigation) });

  return createStore<NavigatorState>((set) => ({
    route,
    rows,
    ...withReadout(initialNavigation),
    latestFix: null,
    signalStatus: "searching",
    isTouchLocked: false,
    receiveFix: (fix) =>
      set(({ navigation }) => ({
        ...withReadout(applyFix(route, navigation, fix).state),
        latestFix: fix,
        signalStatus: getSignalStatus(fix, clock.now()),
      })),
    refreshSignalStatus: () => set(({ latestFix }) => ({ signalStatus: getSignalStatus(latestFix, clock.now()) })),
    adjustTrip: (deltaM) => set(({ navigation }) => withReadout(adjustTrip(navigation, deltaM))),
    resetTrip: () => set(({ navigation }) => withReadout(resetTrip(navigation))),
    selectWaypoint: (waypointIndex) =>
      set(({ navigation, signalStatus }) => {
        // Without a signal the rider pages through by hand, and the last known position no longer applies.
        const lastFix = signalStatus === "good" ? navigation.lastFix : null;
        return withReadout(selectWaypoint(route, { ...navigation, lastFix }, waypointIndex));
      }),
    restartNavigation: () => set(withReadout(INITIAL_NAVIGATION_STATE)),
    setTouchLocked: (isTouchLocked) => set({ isTouchLocked }),
  }));
}
