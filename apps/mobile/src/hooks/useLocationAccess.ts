import { useQuery } from "@tanstack/react-query";

import { useAsyncAction } from "../components/common/useAsyncAction";
import { useServices } from "../contexts/ServicesContext";
import { useIsVisible } from "./useIsVisible";

/** Location can be switched off from the notification shade, without the app leaving the foreground. */
const POLL_INTERVAL_MS = 5_000;
const REQUEST_FAILURE_MESSAGE = "Couldn't ask for location access. Allow it in Settings.";

/** Returns the location permissions, read again whenever the screen becomes visible. */
export function useLocationAccess() {
  const { location } = useServices();
  const query = useQuery({
    queryKey: ["locationAccess"],
    queryFn: () => location.getAccess(),
    enabled: useIsVisible(),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const requesting = useAsyncAction(async (scope: "foreground" | "background") => {
    await (scope === "foreground" ? location.requestForegroundPermission() : location.requestBackgroundPermission());
    await query.refetch();
  }, REQUEST_FAILURE_MESSAGE);

  return {
    access: query.data ?? null,
    isError: query.isError,
    retry: query.refetch,
    requestPermission: requesting.run,
  };
}
