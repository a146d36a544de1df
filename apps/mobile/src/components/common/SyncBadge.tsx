import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Smartphone from "lucide-react-native/icons/smartphone";
import { View } from "react-native";

import { Badge } from "./Badge";
import { Icon } from "./Icon";

export const SYNC_STATE_DISPLAYS = {
  local: { label: "On this phone", tone: "neutral", icon: Smartphone },
  pending: { label: "Waiting to sync", tone: "warning", icon: CloudUpload },
  synced: { label: "Synced", tone: "success", icon: CloudCheck },
  error: { label: "Couldn't sync", tone: "danger", icon: CloudAlert },
} as const;

type SyncBadgeProps = {
  state: keyof typeof SYNC_STATE_DISPLAYS;
  /** For lists: the usual state, synced, is only an icon. */
  isCompact?: boolean;
};

export function SyncBadge({ state, isCompact }: SyncBadgeProps) {
  const display = SYNC_STATE_DISPLAYS[state];
  if (!isCompact || state !== "synced") return <Badge {...display} />;
  return (
    <View accessible role="img" aria-label={display.label}>
      <Icon icon={display.icon} size={18} color="text-muted" />
    </View>
  );
}
