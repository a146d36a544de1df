import type { Schemas } from "../../api/schemas";
import { definePagedResource, type Resource } from "../responseCache";

export const JOINED_EVENTS = definePagedResource<Schemas["EventDetail"]>("/events?scope=joined");
export const UPCOMING_EVENTS = definePagedResource<Schemas["EventDetail"]>("/events?scope=upcoming");
/** Only the newest page: each event keeps its own complete list. */
export const COMMUNITY_UPDATES = definePagedResource<Schemas["Update"]>("/updates", 1);

export function getEventResources(eventId: string) {
  const url = `/events/${eventId}`;
  const detail: Resource<Schemas["EventDetail"]> = { url, expectedField: "tracks" };
  const riderResult: Resource<Schemas["RiderResult"]> = { url: `${url}/my-result`, expectedField: "checkpoints" };
  return {
    detail,
    riderResult,
    updates: definePagedResource<Schemas["Update"]>(`${url}/updates`),
    riderLogs: definePagedResource<Schemas["RiderLog"]>(`${url}/my-logs`),
    results: definePagedResource<Schemas["Result"]>(`${url}/results`),
  };
}
