import { clampNumber } from "@gravelnote/domain/geometry";
import { createManualLogFormSchema, toWallClock } from "@gravelnote/domain/organiser";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import Users from "lucide-react-native/icons/users";
import { useMemo } from "react";
import { useController, useForm } from "react-hook-form";

import { useAccount } from "../../../contexts/AccountContext";
import { useServices } from "../../../contexts/ServicesContext";
import { formatTimeZone } from "../../../formatting/eventHours";
import type { RootScreenProps } from "../../../navigation/rootStack";
import type { Entrant } from "../../../repositories/organiser/entryRepository";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { EmptyState } from "../../common/EmptyState";
import { FormTextField } from "../../common/FormTextField";
import { LoadingState } from "../../common/LoadingState";
import { ScrollContent } from "../../common/ScrollContent";
import { StackScreen } from "../../common/StackScreen";
import { Text } from "../../common/Text";
import { useShowToast } from "../../common/ToastProvider";
import { FormScreen } from "../shared/FormScreen";
import { QueryScreen } from "../shared/QueryScreen";
import { SelectField } from "../shared/SelectField";
import { useCheckpointLabels, useEntrants } from "../shared/useEntries";
import { useOrganisedEvent } from "../shared/useOrganisedEvent";
import { WallClockField } from "../shared/WallClockField";
import { listCheckpointOptions, listRiderOptions } from "./entryOptions";

const TITLE = "Record a checkpoint";

export function ManualLogFormScreen({ route }: RootScreenProps<"ManualLogForm">) {
  const { eventId, riderId = "" } = route.params;
  const entrantsQuery = useEntrants(eventId);

  function renderForm(event: OrganisedEvent) {
    const { startsAt, endsAt, timezone } = event;
    const entrants = entrantsQuery.data;
    if (entrants?.length && startsAt !== null && endsAt !== null) {
      return (
        <ManualLogForm event={event} hours={{ startsAt, endsAt, timezone }} entrants={entrants} riderId={riderId} />
      );
    }
    return (
      <StackScreen title={TITLE}>
        {entrantsQuery.isPending ? (
          <LoadingState label="Loading entrants" />
        ) : (
          <EmptyState
            icon={Users}
            title="No entrants on this phone"
            message="You can record a checkpoint once the rider has joined and this phone has synced."
          />
        )}
      </StackScreen>
    );
  }

  return (
    <QueryScreen title={TITLE} query={useOrganisedEvent(eventId)}>
      {renderForm}
    </QueryScreen>
  );
}

type ManualLogFormProps = {
  event: OrganisedEvent;
  hours: { startsAt: number; endsAt: number; timezone: string };
  entrants: Entrant[];
  riderId: string;
};

function ManualLogForm({ event, hours, entrants, riderId }: ManualLogFormProps) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { clock } = useServices();
  const { entries } = useAccount().organiser;
  const checkpoints = useCheckpointLabels(event.id).data;
  const checkpointOptions = useMemo(
    () => listCheckpointOptions(checkpoints?.filter(({ isArchived }) => !isArchived) ?? []),
    [checkpoints],
  );
  const riderOptions = useMemo(() => listRiderOptions(event, entrants), [event, entrants]);
  const suggestedAt = clampNumber(clock.now(), hours.startsAt, hours.endsAt);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createManualLogFormSchema(hours)),
    defaultValues: { riderId, checkpointId: "", loggedAt: toWallClock(suggestedAt, hours.timezone), reason: "" },
  });
  const rider = useController({ control, name: "riderId" });
  const checkpoint = useController({ control, name: "checkpointId" });
  const loggedAt = useController({ control, name: "loggedAt" });

  function submitForm(allowLeaving: () => void): Promise<void> {
    return handleSubmit(async (log) => {
      await entries.recordManualLog(log);
      allowLeaving();
      navigation.goBack();
      showToast({ message: "Checkpoint recorded. It's under Accepted." });
    })();
  }

  return (
    <FormScreen title={TITLE} submitLabel="Record checkpoint" hasChanges={formState.isDirty} onSubmit={submitForm}>
      <ScrollContent>
        <Text variant="caption" color="text-muted">
          It scores like an accepted log, and the rider sees that you recorded it.
        </Text>
        <SelectField
          label="Rider"
          searchLabel="Search by name"
          options={riderOptions}
          selectedId={rider.field.value}
          onSelect={rider.field.onChange}
          error={rider.fieldState.error?.message}
        />
        <SelectField
          label="Checkpoint"
          searchLabel="Search by code or track"
          options={checkpointOptions}
          selectedId={checkpoint.field.value}
          onSelect={checkpoint.field.onChange}
          error={checkpoint.fieldState.error?.message}
        />
        <WallClockField
          label="When they passed it"
          name="Log"
          value={loggedAt.field.value}
          onChange={loggedAt.field.onChange}
          hint={`In ${formatTimeZone(hours.timezone)}. It breaks ties on points.`}
          error={loggedAt.fieldState.error?.message}
        />
        <FormTextField
          control={control}
          name="reason"
          label="Reason"
          placeholder="Flat battery, seen by the marshal"
          multiline
        />
      </ScrollContent>
    </FormScreen>
  );
}
