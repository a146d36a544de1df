import { useEffect, useState } from "react";

import type { NetworkService } from "../deviceTypes";
import type { InitializeMapbox } from "./mapboxSetup";

export type MapboxDependencies = { initializeMapbox: InitializeMapbox; network: NetworkService };

type MapboxStatus = "initializing" | "unavailable" | "loadingStyle" | "styleLoaded" | "styleTimedOut";

export const STYLE_TIMEOUT_MS = 5_000;

/**
 * Tracks initialization and style loading. Mapbox draws no line until a style has loaded, and an uncached style never
 * loads offline. Its error event also accompanies successful loads, so a timeout decides.
 */
export function useMapboxStatus({ initializeMapbox, network }: MapboxDependencies) {
  const [status, setStatus] = useState<MapboxStatus>("initializing");

  useEffect(() => {
    initializeMapbox().then(
      () => setStatus("loadingStyle"),
      (error) => {
        console.warn("Mapbox initialization failed; using the SVG map", error);
        setStatus("unavailable");
      },
    );
  }, [initializeMapbox]);

  useEffect(() => {
    if (status !== "loadingStyle") return;
    const timer = setTimeout(() => setStatus("styleTimedOut"), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  useEffect(() => {
    if (status !== "styleTimedOut") return;
    return network.subscribe((isOnline) => {
      if (isOnline) setStatus("loadingStyle");
    });
  }, [status, network]);

  function handleStyleLoaded(): void {
    setStatus((current) => (current === "loadingStyle" ? "styleLoaded" : current));
  }

  return { status, handleStyleLoaded };
}
