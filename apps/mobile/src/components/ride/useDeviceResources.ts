import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useServices } from "../../contexts/ServicesContext";
import { useIsVisible } from "../../hooks/useIsVisible";
import { useRecorder } from "../../hooks/useRecorder";

const LOW_BATTERY_LEVEL = 0.15;
const LOW_STORAGE_BYTES = 50_000_000;
const FULL_STORAGE_BYTES = 1_000_000;
/** Android's battery listener fires only at the system's own thresholds, so the level is polled. */
const POLL_INTERVAL_MS = 10_000;

export function useDeviceResources() {
  const { battery, files } = useServices();
  const polling = { enabled: useIsVisible(), staleTime: 0, refetchInterval: POLL_INTERVAL_MS };
  const { data: level = null } = useQuery({
    ...polling,
    queryKey: ["batteryLevel"],
    queryFn: () => battery.getLevel(),
  });
  const { data: availableBytes = Infinity } = useQuery({
    ...polling,
    queryKey: ["availableBytes"],
    queryFn: () => files.getAvailableBytes(),
  });
  const hasWriteFailed = useStore(useRecorder().writeStatus, (status) => status.hasFailed);
  return {
    lowBatteryLevel: level !== null && level < LOW_BATTERY_LEVEL ? level : null,
    isStorageLow: availableBytes < LOW_STORAGE_BYTES,
    isStorageFull: hasWriteFailed || availableBytes < FULL_STORAGE_BYTES,
  };
}
