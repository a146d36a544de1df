import Cross from "lucide-react-native/icons/cross";
import Truck from "lucide-react-native/icons/truck";
import { View } from "react-native";

import type { RiderEvent } from "../../../repositories/events/riderEvent";
import { Card } from "../../common/Card";
import { Icon } from "../../common/Icon";
import { Text } from "../../common/Text";

/** The support that the organiser provides on site. It renders nothing if there is none. */
export function SupportRow({ event }: { event: Pick<RiderEvent, "hasRecovery" | "hasMedical"> }) {
  const services = [
    { label: "Recovery", icon: Truck, isProvided: event.hasRecovery },
    { label: "Medical", icon: Cross, isProvided: event.hasMedical },
  ].filter(({ isProvided }) => isProvided);
  if (services.length === 0) return null;
  return (
    <Card padding="compact" className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
      {services.map(({ label, icon }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <Icon icon={icon} />
          <Text variant="bodyStrong">{label}</Text>
        </View>
      ))}
      <Text variant="caption" color="text-muted" className="ml-auto">
        On site
      </Text>
    </Card>
  );
}
