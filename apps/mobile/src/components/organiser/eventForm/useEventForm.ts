import {
  createEmptyEvent,
  createEventFormSchema,
  type EventFormOutput,
  type EventFormValues,
  toEventFormValues,
} from "@gravelnote/domain/organiser";
import { DEVICE_TIME_ZONE } from "@gravelnote/domain/time";
import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { type UseFormReturn, useForm } from "react-hook-form";

import { useAccount } from "../../../contexts/AccountContext";
import { useServices } from "../../../contexts/ServicesContext";
import type { OrganisedEvent } from "../../../repositories/organiser/organisedEvent";
import { useShowToast } from "../../common/ToastProvider";

export type EventFormHandle = UseFormReturn<EventFormValues, unknown, EventFormOutput>;

/** `event` is null for a new event. */
export function useEventForm(event: OrganisedEvent | null) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { clock } = useServices();
  const { events } = useAccount().organiser;
  const [defaultValues] = useState(() =>
    event
      ? toEventFormValues(event, clock.now())
      : { ...toEventFormValues(createEmptyEvent(DEVICE_TIME_ZONE), clock.now()), hasHours: true },
  );
  const schema = createEventFormSchema(event ?? createEmptyEvent(DEVICE_TIME_ZONE));
  const form: EventFormHandle = useForm({ resolver: zodResolver(schema), defaultValues });

  async function saveEvent(fields: EventFormOutput, allowLeaving: () => void): Promise<void> {
    if (event) {
      await events.updateEvent(event.id, fields);
      allowLeaving();
      navigation.goBack();
    } else {
      const eventId = await events.createEvent(fields);
      allowLeaving();
      navigation.dispatch(StackActions.replace("OrganiserConsole", { eventId }));
    }
  }

  return {
    form,
    submitForm: (allowLeaving: () => void) =>
      form.handleSubmit(
        (fields) => saveEvent(fields, allowLeaving),
        // The pickers cannot take focus, so their error can be out of view.
        ({ start, end }) => {
          const message = (start ?? end)?.message;
          if (message) showToast({ tone: "danger", message });
        },
      )(),
  };
}
