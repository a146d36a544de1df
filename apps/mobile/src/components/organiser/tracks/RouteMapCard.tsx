import { useMemo } from "react";

import { useServices } from "../../../contexts/ServicesContext";
import type { Checkpoint } from "../../../repositories/organiser/organisedEvent";
import { Card } from "../../common/Card";
import { createCheckpointMarker, createEndMarkers, FIT_CAMERA } from "./mapMarkers";
import type { RoadbookRoute } from "./useRoadbookRoute";

const NO_CHECKPOINTS: readonly Checkpoint[] = [];

type RouteMapCardProps = { route: RoadbookRoute | null | undefined; checkpoints?: readonly Checkpoint[] };

/** A still map of a route with its start, its finish and its checkpoints. */
export function RouteMapCard({ route, checkpoints = NO_CHECKPOINTS }: RouteMapCardProps) {
  const { MapView } = useServices();
  const markers = useMemo(
    () => [...createEndMarkers(route), ...checkpoints.map(createCheckpointMarker)],
    [route, checkpoints],
  );
  return (
    <Card padding="none" className="h-52">
      <MapView
        accessibilityLabel="Track map"
        camera={FIT_CAMERA}
        lines={route?.mapLines}
        markers={markers}
        circles={checkpoints}
        isInteractive={false}
      />
    </Card>
  );
}
