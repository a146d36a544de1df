import type { Schemas } from "../../api/schemas";
import { definePagedResource } from "../responseCache";

/** What riders have sent to an event. Only its organiser may read these. */
export function getEntryResources(eventId: string) {
  return {
    entrants: definePagedResource<Schemas["Entrant"]>(`/events/${eventId}/entrants`),
    logs: definePagedResource<Schemas["EventLog"]>(`/events/${eventId}/logs`),
  };
}
