import { describe, expect, it } from "vitest";

import { CP1, RALLY } from "../../../../../test/memory/rallyFixture";
import { RIDE_STARTED_AT } from "../../../../../test/trackFixtures";
import { describeAttempt } from "./attemptText";

const LOG = {
  checkpointId: CP1.id,
  loggedAt: RIDE_STARTED_AT,
  review: "pending",
  reason: null,
  isManual: false,
  syncState: "pending",
} as const;

describe("describeAttempt", () => {
  it("gives the distance and the radius when out of range", () => {
    expect(describeAttempt({ checkpoint: CP1, result: { outcome: "outOfRange", distanceM: 400 } }, RALLY)).toEqual({
      title: "Not within checkpoint range",
      message: "CP1 is 400 m away. Get within 100 m of it.",
    });
  });

  it("gives the hours in the event's time zone when outside them", () => {
    expect(describeAttempt({ checkpoint: CP1, result: { outcome: "outsideHours" } }, RALLY)).toEqual({
      title: "Outside event hours",
      message: "Checkpoints are open Sat 14 Mar, 7:30\u00A0pm to 10:30\u00A0pm, Melbourne time.",
    });
  });

  it("gives no hours for a cancelled event", () => {
    const event = { ...RALLY, publication: "cancelled" } as const;
    const { message } = describeAttempt({ checkpoint: CP1, result: { outcome: "outsideHours" } }, event);
    expect(message).toBe("The organiser has cancelled this event.");
  });

  it("asks a rider who has not joined to join", () => {
    const { title } = describeAttempt({ checkpoint: CP1, result: { outcome: "notJoined" } }, RALLY);
    expect(title).toBe("Join this event first");
  });

  it("gives the time of an existing log in the event's time zone", () => {
    const { message } = describeAttempt({ checkpoint: CP1, result: { outcome: "alreadyLogged", log: LOG } }, RALLY);
    expect(message).toBe("You logged it on Sat 14 Mar · 8:30\u00A0pm, Melbourne time. It's worth 10 points.");
  });

  it("promises no points for a rejected log", () => {
    const result = { outcome: "alreadyLogged", log: { ...LOG, review: "rejected" } } as const;
    expect(describeAttempt({ checkpoint: CP1, result }, RALLY).message).toMatch(/It scores no points\.$/);
  });

  it("attributes a manual log to the organiser", () => {
    const result = { outcome: "alreadyLogged", log: { ...LOG, isManual: true } } as const;
    expect(describeAttempt({ checkpoint: CP1, result }, RALLY).message).toMatch(/^The organiser recorded it/);
  });
});
