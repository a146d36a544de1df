import MapPin from "lucide-react-native/icons/map-pin";
import Settings from "lucide-react-native/icons/settings";

import { useServices } from "../../contexts/ServicesContext";
import { useLocationAccess } from "../../hooks/useLocationAccess";
import type { ButtonProps } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import type { LocationBlocker } from "./locationBlockers";

export function LocationBlockedView({ blocker }: { blocker: LocationBlocker }) {
  const { links } = useServices();
  const { requestPermission } = useLocationAccess();
  const action: ButtonProps =
    blocker.remedy === "prompt"
      ? { label: "Allow location", icon: MapPin, onPress: () => requestPermission("foreground") }
      : { label: "Open Settings", icon: Settings, variant: "strong", onPress: links.openSettings };
  return <EmptyState icon={blocker.icon} title={blocker.title} message={blocker.message} action={action} />;
}
