import {
  addDays,
  countDaysBetween,
  formatUtcOffset,
  listTimeZones,
  type WallClock,
} from "@gravelnote/domain/organiser";
import { DEVICE_TIME_ZONE } from "@gravelnote/domain/time";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useMemo } from "react";
import { useController } from "react-hook-form";

import { formatTimeZone } from "../../../formatting/eventHours";
import { Card } from "../../common/Card";
import { SwitchRow } from "../../common/SwitchRow";
import { Text } from "../../common/Text";
import { SelectField } from "../shared/SelectField";
import { WallClockField } from "../shared/WallClockField";
import type { EventFormHandle } from "./useEventForm";

type HoursFieldsProps = { form: EventFormHandle; areHoursRequired: boolean };

export function HoursFields({ form, areHoursRequired }: HoursFieldsProps) {
  const { control } = form;
  const { field: hasHours } = useController({ control, name: "hasHours" });
  const { field: timezone } = useController({ control, name: "timezone", rules: { deps: ["start", "end"] } });
  const start = useController({ control, name: "start" });
  const end = useController({ control, name: "end" });
  // The offsets are those of the event's first day, which daylight saving can make differ from today's.
  const startDayNoon = Date.parse(`${start.field.value.date}T12:00Z`);
  const zoneOptions = useMemo(
    () =>
      listTimeZones([timezone.value, DEVICE_TIME_ZONE]).map(({ id, city, country }) => ({
        id,
        title: city,
        subtitle: country,
      })),
    [timezone.value],
  );

  /** Moves the end by as many days as the start, which keeps the event's length. */
  function changeStart(value: WallClock): void {
    const dayCount = countDaysBetween(start.field.value.date, value.date);
    start.field.onChange(value);
    end.field.onChange({ ...end.field.value, date: addDays(end.field.value.date, dayCount) });
  }

  return (
    <>
      {!areHoursRequired && (
        <Card padding="none">
          <SwitchRow
            label="Dates decided"
            description={hasHours.value ? undefined : "You'll need them to publish."}
            icon={CalendarClock}
            value={hasHours.value}
            onChange={hasHours.onChange}
          />
        </Card>
      )}
      {hasHours.value && (
        <>
          <WallClockField
            label="Starts"
            name="Start"
            value={start.field.value}
            onChange={changeStart}
            error={start.fieldState.error?.message}
          />
          <WallClockField
            label="Ends"
            name="End"
            value={end.field.value}
            onChange={end.field.onChange}
            error={end.fieldState.error?.message}
          />
        </>
      )}
      <SelectField
        label="Time zone"
        searchLabel="Search by city or country"
        hint={`Every rider sees these hours in ${formatTimeZone(timezone.value)}, and can log checkpoints only within them.`}
        options={zoneOptions}
        selectedId={timezone.value}
        renderDetail={(zone) => (
          <Text variant="caption" color="text-muted">
            {formatUtcOffset(startDayNoon, zone)}
          </Text>
        )}
        onSelect={timezone.onChange}
      />
    </>
  );
}
