import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import UserRound from "lucide-react-native/icons/user-round";
import { Fragment } from "react";

import { formatEventHours } from "../../../formatting/eventHours";
import { formatCount } from "../../../formatting/quantities";
import type { RiderEvent } from "../../../repositories/events/riderEvent";
import { Badge } from "../../common/Badge";
import { Card } from "../../common/Card";
import { Divider } from "../../common/Divider";
import { ListRow } from "../../common/ListRow";
import { SectionLabel } from "../../common/SectionLabel";
import { Text } from "../../common/Text";
import { SupportRow } from "./SupportRow";

export function AboutTab({ event }: { event: RiderEvent }) {
  const categories = event.categories.filter(({ id, archived }) => !archived || id === event.categoryId);
  const hasSafetySection = Boolean(event.safetyInfo) || event.hasRecovery || event.hasMedical;
  const facts = [
    { title: "Where", subtitle: event.locationText, icon: MapPin },
    { title: "Checkpoint hours", subtitle: formatEventHours(event), icon: Clock },
    { title: "Organiser", subtitle: event.isOrganiser ? "You" : (event.organiserName ?? ""), icon: UserRound },
  ].filter(({ subtitle }) => subtitle !== "");

  return (
    <>
      {event.description !== "" && (
        <Text selectable className="py-1">
          {event.description}
        </Text>
      )}
      <Card padding="none">
        {facts.map((fact, index) => (
          <Fragment key={fact.title}>
            {index > 0 && <Divider className="mx-4" />}
            <ListRow {...fact} />
          </Fragment>
        ))}
      </Card>
      {hasSafetySection && <SectionLabel title="Safety" className="pt-2" />}
      <SupportRow event={event} />
      {Boolean(event.safetyInfo) && (
        <Card>
          <Text selectable>{event.safetyInfo}</Text>
        </Card>
      )}
      {categories.length > 0 && (
        <>
          <SectionLabel title="Categories" className="pt-2" />
          <Card padding="none">
            {categories.map(({ id, name, entrantCount }, index) => (
              <Fragment key={id}>
                {index > 0 && <Divider className="mx-4" />}
                <ListRow
                  title={name}
                  subtitle={formatCount(entrantCount, "rider")}
                  trailing={id === event.categoryId && <Badge label="Your category" tone="accent" />}
                />
              </Fragment>
            ))}
          </Card>
        </>
      )}
    </>
  );
}
