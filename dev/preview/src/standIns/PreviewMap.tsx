import { ContourBackground } from "@gravelnote/mobile/src/components/common/ContourBackground";
import { Text } from "@gravelnote/mobile/src/components/common/Text";
import { SvgMap } from "@gravelnote/mobile/src/components/map/SvgMap";
import type { MapViewProps } from "@gravelnote/mobile/src/platform/viewTypes";
import type { ReactElement } from "react";

/** The app's tileless map over decorative contours, labelled so that nobody takes them for terrain. */
export function PreviewMap(props: MapViewProps): ReactElement {
  const background = (
    <>
      <ContourBackground regionSize={560} />
      <Text aria-hidden variant="caption" color="text-muted" className="absolute bottom-1 left-2 scale-75">
        Preview map
      </Text>
    </>
  );
  return <SvgMap {...props} background={background} />;
}
