import { ContourBackground } from "@gravelnote/mobile/src/components/common/ContourBackground";
import { Text } from "@gravelnote/mobile/src/components/common/Text";
import { SvgMap } from "@gravelnote/mobile/src/components/map/SvgMap";
import type { MapViewProps } from "@gravelnote/mobile/src/platform/viewTypes";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import type { DeviceStore } from "./deviceStore";

/** The app's tileless map over decorative contours, labelled so that nobody takes them for terrain. */
export function PreviewMap({ device, ...props }: MapViewProps & { device: DeviceStore }): ReactElement {
  const hasMapTiles = useStore(device, (state) => state.hasMapTiles);
  const background = (
    <>
      <ContourBackground regionSize={560} />
      <Text
        aria-hidden
        variant="caption"
        color="text-muted"
        className="absolute left-2 mb-1 scale-75"
        style={{ bottom: props.padding?.bottom ?? 0 }}
      >
        Preview map
      </Text>
    </>
  );
  return <SvgMap {...props} background={hasMapTiles ? background : undefined} />;
}
