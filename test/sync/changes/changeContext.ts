import { z } from "zod";

import type { ChangeLedger } from "../changeLedger";
import type { RandomPicker } from "../faultInjection";
import type { TestPhone } from "../testPhone";

export type ChangeContext = {
  phone: TestPhone;
  picker: RandomPicker;
  ledger: ChangeLedger;
  /** Unique to this change. */
  text: string;
};

/** One thing that a user does on a phone. It does nothing if the phone has no record to do it to. */
export type Change = (context: ChangeContext) => Promise<unknown>;

const idRowSchema = z.object({ id: z.string() });

/** Prefers unsent and recent rows of `source`, because races need two changes to the same record. */
export async function pickId({ phone, picker }: ChangeContext, source: string): Promise<string | undefined> {
  const sql = `SELECT id FROM ${source} ORDER BY id IN (SELECT id FROM outbox) DESC, rowid DESC LIMIT 3`;
  return picker.pickItem(await phone.account.database.selectRows(idRowSchema, sql))?.id;
}

/** Returns a change to one record of `source`, which is a table with an optional WHERE clause. */
export function changeRecord(source: string, apply: (id: string, context: ChangeContext) => Promise<unknown>): Change {
  return async (context) => {
    const id = await pickId(context, source);
    if (id) await apply(id, context);
  };
}

export function repeatChange(count: number, change: Change): Change[] {
  return Array(count).fill(change);
}
