import { applyLogReviews } from "@gravelnote/domain/events";
import { screen } from "@testing-library/react-native";

import type { Entrant, EventLog } from "../../apps/mobile/src/repositories/organiser/entryRepository";
import { getEntryResources } from "../../apps/mobile/src/repositories/organiser/organiserResources";
import { saveTestDraft } from "../memory/testOrganisedEvent";
import { TRACK_START } from "../roadbookTracks";
import { createSignedInPhone, pressButton, renderApp, selectTab } from "./renderApp";

type PhoneOptions = Parameters<typeof createSignedInPhone>[0];
type OrganiserPhone = Awaited<ReturnType<typeof createDraftPhone>>;

/** An offline phone with the draft of `saveTestDraft`. */
export async function createDraftPhone(options?: PhoneOptions) {
  const phone = await createSignedInPhone(options);
  phone.services.network.setOnline(false);
  return { ...phone, ...phone.account.organiser, ...(await saveTestDraft(phone)) };
}

function cacheItems({ account }: OrganiserPhone, url: string, items: unknown[]) {
  return account.database.runTransaction((transaction) =>
    transaction.runStatement("INSERT INTO cached_pages (url, page_index, body) VALUES (?, 0, ?)", [
      url,
      JSON.stringify({ items, nextCursor: null }),
    ]),
  );
}

/** An offline phone with a live event. Each of `logFields` adds an entrant, "Rider INDEX", and their log of CP1. */
export async function createLiveEventPhone(logFields: Partial<EventLog>[] = [], options?: PhoneOptions) {
  const phone = await createDraftPhone(options);
  const { eventId, category, checkpoint } = phone;
  const now = phone.services.clock.now();
  const logs = logFields.map(
    (fields, index): EventLog => ({
      ...TRACK_START,
      id: `log-${index}`,
      checkpointId: checkpoint.id,
      riderId: `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`,
      displayName: `Rider ${index}`,
      loggedAt: now,
      receivedAt: now,
      accuracyM: 5,
      distanceM: 10,
      flags: [],
      review: "pending",
      reason: null,
      decidedAt: null,
      ...fields,
    }),
  );
  const entrants = logs.map(
    ({ riderId, displayName }): Entrant => ({
      riderId,
      displayName,
      categoryId: category.id,
      joinedAt: now,
      flags: [],
    }),
  );
  await phone.events.publishEvent(eventId);
  await cacheItems(phone, getEntryResources(eventId).entrants.url, entrants);
  await cacheItems(phone, getEntryResources(eventId).logs.url, logs);

  async function listReviews() {
    const reviewedLogs = applyLogReviews(logs, await phone.entries.listReviews(eventId));
    return reviewedLogs.map(({ review, reason }) => (reason ? `${review}: ${reason}` : review));
  }

  return { ...phone, listReviews };
}

/** Renders the app and opens the Console, then presses each of `buttonNames` in turn. */
export async function openConsole({ services }: OrganiserPhone, ...buttonNames: (string | RegExp)[]): Promise<void> {
  await renderApp(services);
  await selectTab("Events");
  for (const name of [/^Club Rally/, "Organiser Console", ...buttonNames]) await pressButton(name);
}

export async function chooseItemAction(itemName: string, action: string | RegExp): Promise<void> {
  await pressButton(`More actions for ${itemName}`);
  await pressButton(action);
}

/** The names of the rendered items that have a menu, in tree order. */
export function listItemNames(): string[] {
  const buttons = screen.queryAllByRole("button", { name: /^More actions for / });
  return buttons.map(({ props }) => String(props.accessibilityLabel).replace("More actions for ", ""));
}
