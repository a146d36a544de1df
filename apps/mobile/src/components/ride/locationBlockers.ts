import Crosshair from "lucide-react-native/icons/crosshair";
import LocateOff from "lucide-react-native/icons/locate-off";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";

import type { LocationAccess } from "../../platform/deviceTypes";
import type { IconGlyph } from "../common/Icon";

/** A reason why the app gets no usable fixes. The rider resolves it in a permission prompt or in Settings. */
export type LocationBlocker = { icon: IconGlyph; title: string; message: string; remedy: "prompt" | "settings" };

const LOCATION_BLOCKERS = {
  notAsked: {
    icon: MapPin,
    title: "Ready to record",
    message: "Gravelnote records your ride by GPS, even with no mobile coverage. It needs your location to start.",
    remedy: "prompt",
  },
  denied: {
    icon: MapPinOff,
    title: "Location is off for Gravelnote",
    message: "Gravelnote needs your location to record where you ride. Turn it on in Settings.",
    remedy: "settings",
  },
  approximate: {
    icon: Crosshair,
    title: "Precise location is off",
    message: "An approximate location can't follow a trail. Turn on Precise Location for Gravelnote in Settings.",
    remedy: "settings",
  },
  servicesOff: {
    icon: LocateOff,
    title: "Location services are off",
    message: "Your phone isn't sharing its location with any app. Turn on Location in your phone's settings.",
    remedy: "settings",
  },
} satisfies Record<string, LocationBlocker>;

export function findLocationBlocker(access: LocationAccess): LocationBlocker | null {
  // With services off, iOS also reports the permission as denied.
  if (!access.areServicesEnabled) return LOCATION_BLOCKERS.servicesOff;
  if (access.foreground === "undetermined") return LOCATION_BLOCKERS.notAsked;
  if (access.foreground === "denied") return LOCATION_BLOCKERS.denied;
  return access.isPrecise ? null : LOCATION_BLOCKERS.approximate;
}
