import { z } from "zod";

import type { Account } from "../../apps/mobile/src/openAccount";
import type { NewRide } from "../../apps/mobile/src/repositories/insertRide";
import { saveTestRide } from "../memory/testRides";
import type { RandomPicker } from "./faultInjection";
import type { TestPhone } from "./testPhone";

type TextVersion = { updatedAt: number; text: string | null };

const idRowSchema = z.object({ id: z.string() });
const textRowSchema = z.object({ id: z.string(), updatedAt: z.int(), text: z.string().nullable() });

/** Lists each ride with its title, and each photo and note with its text. */
export function listTexts({ database }: Account) {
  return database.selectRows(
    textRowSchema,
    `SELECT id, updated_at, coalesce(data ->> 'title', data ->> 'text') AS text
     FROM (SELECT id, data FROM rides UNION ALL SELECT id, data FROM media) JOIN record_versions USING (id) ORDER BY id`,
  );
}

export type SimulatedRider = ReturnType<typeof createSimulatedRider>;

/** Makes random changes on phones and records them, to derive the expected final data of every phone. */
export function createSimulatedRider(picker: RandomPicker) {
  const savedRides: NewRide[] = [];
  const deletedIds = new Set<string>();
  const versionsById = new Map<string, TextVersion[]>();
  let editCount = 0;

  async function recordVersions(account: Account, ids: string[]): Promise<void> {
    for (const { id, ...version } of await listTexts(account)) {
      if (ids.includes(id)) versionsById.set(id, [...(versionsById.get(id) ?? []), version]);
    }
  }

  /** Prefers unsent and recent records, because races need two changes to the same one. */
  async function pickId({ database }: Account, table: "rides" | "media"): Promise<string | undefined> {
    const sql = `SELECT id FROM ${table} ORDER BY id IN (SELECT id FROM outbox) DESC, rowid DESC LIMIT 3`;
    return picker.pickItem(await database.selectRows(idRowSchema, sql))?.id;
  }

  async function saveRide(phone: TestPhone): Promise<void> {
    const ride = await saveTestRide(phone, {
      startedAt: phone.services.clock.now(),
      pointCount: picker.pickItem([2, 2, 10, 10, 50, 50, 1_001, 4_000]),
      notes: Array(picker.pickInteger(0, 2)).fill("Gate"),
      photoCount: picker.pickInteger(0, 2),
    });
    savedRides.push(ride);
    await recordVersions(phone.account, [ride.id, ...ride.media.map(({ id }) => id)]);
  }

  async function editText({ account }: TestPhone, table: "rides" | "media"): Promise<void> {
    const id = await pickId(account, table);
    if (!id) return;
    await (table === "rides" ? account.rides.renameRide : account.media.updateText)(id, `Edit ${++editCount}`);
    await recordVersions(account, [id]);
  }

  async function deleteRecord({ account }: TestPhone, table: "rides" | "media"): Promise<void> {
    const id = await pickId(account, table);
    if (!id) return;
    await (table === "rides" ? account.rides.deleteRide : account.media.deleteMedia)(id);
    deletedIds.add(id);
  }

  return {
    async makeRandomChange(phone: TestPhone): Promise<void> {
      const table = picker.pickInteger(0, 2) === 0 ? "media" : "rides";
      const percentile = picker.pickInteger(1, 100);
      if (percentile <= 20) await saveRide(phone);
      else if (percentile <= 88) await editText(phone, table);
      else await deleteRecord(phone, table);
    },

    listExpectedRides: (): NewRide[] =>
      savedRides
        .filter(({ id }) => !deletedIds.has(id))
        .map((ride) => ({ ...ride, media: ride.media.filter(({ id }) => !deletedIds.has(id)) })),

    /** The versions with the highest `updatedAt`. There are several after a tie, which the server decides. */
    listWinningVersions(id: string): TextVersion[] {
      const versions = versionsById.get(id) ?? [];
      const latestUpdatedAt = Math.max(...versions.map(({ updatedAt }) => updatedAt));
      return versions.filter(({ updatedAt }) => updatedAt === latestUpdatedAt);
    },
  };
}
