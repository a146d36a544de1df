import Cross from "lucide-react-native/icons/cross";
import Truck from "lucide-react-native/icons/truck";
import { Controller } from "react-hook-form";

import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { FormTextField } from "../../common/FormTextField";
import { ScrollContent } from "../../common/ScrollContent";
import { SectionLabel } from "../../common/SectionLabel";
import { SwitchRow } from "../../common/SwitchRow";
import { FormScreen } from "../shared/FormScreen";
import { RowGroup } from "../shared/RowGroup";
import { HoursFields } from "./HoursFields";
import { useEventForm } from "./useEventForm";

const SERVICES = [
  { name: "hasRecovery", label: "Recovery on site", icon: Truck },
  { name: "hasMedical", label: "Medical support on site", icon: Cross },
] as const;

export function EventForm({ event }: { event: OrganisedEvent | null }) {
  const { form, submitForm } = useEventForm(event);
  const { control } = form;
  return (
    <FormScreen
      title={event ? "Edit event" : "New event"}
      submitLabel={event ? "Save" : "Create draft"}
      hasChanges={form.formState.isDirty}
      onSubmit={submitForm}
    >
      <ScrollContent>
        <FormTextField control={control} name="name" label="Event name" autoCapitalize="words" />
        <FormTextField
          control={control}
          name="locationText"
          label="Location"
          placeholder="Town or meeting point"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="description"
          label="Description"
          placeholder="The country, the format and what to bring"
          multiline
        />

        <SectionLabel title="Hours" className="mt-3" />
        <HoursFields form={form} areHoursRequired={event !== null && event.publication !== "draft"} />

        <SectionLabel title="Safety" className="mt-3" />
        <RowGroup>
          {SERVICES.map(({ name, label, icon }) => (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field }) => (
                <SwitchRow label={label} icon={icon} value={field.value} onChange={field.onChange} />
              )}
            />
          ))}
        </RowGroup>
        <FormTextField
          control={control}
          name="safetyInfo"
          label="Safety information"
          placeholder="Emergency contacts, radio channel, fuel stops"
          hint="Riders can read this with no signal. Leave it empty to show nothing."
          multiline
        />
      </ScrollContent>
    </FormScreen>
  );
}
