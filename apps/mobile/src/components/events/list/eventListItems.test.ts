import { DAY_MS } from "@gravelnote/domain/durations";
import { expect, it } from "vitest";

import { INITIAL_TIME } from "../../../../../../test/memory/memoryServices";
import { buildEventDetail } from "../../../../../../test/mobile/stubEvents";
import { type EventDetail, toRiderEvent } from "../../../repositories/events/riderEvent";
import { buildEventListItems } from "./eventListItems";

const JOINED = { joinedCategoryId: "Enduro" };

/** A one-day event that starts `dayOffset` days from now. */
function createEvent(id: string, dayOffset: number, fields?: Partial<EventDetail>) {
  const startsAt = INITIAL_TIME + dayOffset * DAY_MS;
  return toRiderEvent(buildEventDetail({ id, startsAt, endsAt: startsAt + DAY_MS, ...fields }), undefined);
}

function listKeys(...events: ReturnType<typeof createEvent>[]): string[] {
  return buildEventListItems(events, INITIAL_TIME).map(({ key }) => key);
}

it("lists live events first, then the soonest", () => {
  const keys = listKeys(createEvent("later", 30), createEvent("soon", 2), createEvent("live", 0));

  expect(keys).toEqual(["Coming up", "live", "soon", "later"]);
});

it("lists joined and organised events apart from the others", () => {
  const keys = listKeys(
    createEvent("other", 1),
    createEvent("joined", 2, JOINED),
    createEvent("own", 3, { isOrganiser: true }),
  );

  expect(keys).toEqual(["Your events", "joined", "own", "Coming up", "other"]);
});

it("hides a cached event that ended without the rider joining", () => {
  expect(listKeys(createEvent("ended", -2))).toEqual([]);
});

it("moves a joined event to the past two weeks after its end", () => {
  const keys = listKeys(createEvent("old", -20, JOINED), createEvent("recent", -3, JOINED));

  expect(keys).toEqual(["Your events", "recent", "Past events", "old"]);
});
