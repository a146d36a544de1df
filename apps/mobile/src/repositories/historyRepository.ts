import { z } from "zod";

import type { Database } from "../db/database";
import { rideDescriptor } from "../sync/descriptors/ride";
import { createRecordRowSchema } from "./records/recordStore";
import type { Ride } from "./rideRepository";
import type { SyncStateRepository } from "./syncStateRepository";

const PAGE_SIZE = 20;

export type HistoryCursor = { startedAt: number; id: string };

export type RideTotals = { rideCount: number; distanceM: number };

/** The totals cover the whole calendar month; `rides` holds those on this page. A month can span pages. */
export type HistoryMonth = RideTotals & { startsAt: number; rides: Ride[] };

export type HistoryPage = { months: HistoryMonth[]; nextCursor: HistoryCursor | null };

const FIRST_CURSOR: HistoryCursor = { startedAt: Number.MAX_SAFE_INTEGER, id: "" };
const rideRowSchema = createRecordRowSchema(rideDescriptor);
const totalsRowSchema = z.object({ rideCount: z.int(), distanceM: z.number() });

type Dependencies = { database: Database; syncStates: SyncStateRepository };

export function createHistoryRepository({ database, syncStates }: Dependencies) {
  async function sumRides(startsAt: number, endsAt: number): Promise<RideTotals> {
    const totals = await database.selectFirstRow(
      totalsRowSchema,
      "SELECT count(*) AS ride_count, total(distance_m) AS distance_m FROM rides WHERE started_at >= ? AND started_at < ?",
      [startsAt, endsAt],
    );
    return totals ?? { rideCount: 0, distanceM: 0 };
  }

  async function groupByMonth(rides: Ride[]): Promise<HistoryMonth[]> {
    const months: HistoryMonth[] = [];
    for (const ride of rides) {
      const month = months.at(-1);
      if (month && ride.startedAt >= month.startsAt) {
        month.rides.push(ride);
      } else {
        const { startsAt, endsAt } = getLocalMonth(ride.startedAt);
        months.push({ startsAt, ...(await sumRides(startsAt, endsAt)), rides: [ride] });
      }
    }
    return months;
  }

  return {
    /** Lists rides newest first. The cost depends on the page's months, not on the number of stored rides. */
    async getPage(cursor: HistoryCursor | null): Promise<HistoryPage> {
      const { startedAt, id } = cursor ?? FIRST_CURSOR;
      const rows = await database.selectRows(
        rideRowSchema,
        "SELECT id, data FROM rides WHERE (started_at, id) < (?, ?) ORDER BY started_at DESC, id DESC LIMIT ?",
        [startedAt, id, PAGE_SIZE + 1],
      );
      const rides = await syncStates.attachSyncStates(rideDescriptor.type, rows.slice(0, PAGE_SIZE));
      const lastRide = rows.length > PAGE_SIZE ? rides.at(-1) : undefined;
      return {
        months: await groupByMonth(rides),
        nextCursor: lastRide ? { startedAt: lastRide.startedAt, id: lastRide.id } : null,
      };
    },

    getTotals: () => sumRides(0, Number.MAX_SAFE_INTEGER),
  };
}

/** Returns the calendar month around `instant` in the phone's time zone; `endsAt` is exclusive. */
function getLocalMonth(instant: number): { startsAt: number; endsAt: number } {
  const date = new Date(instant);
  return {
    startsAt: new Date(date.getFullYear(), date.getMonth()).getTime(),
    endsAt: new Date(date.getFullYear(), date.getMonth() + 1).getTime(),
  };
}
