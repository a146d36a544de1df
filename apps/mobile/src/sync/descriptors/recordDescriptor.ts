import type { RecordKey } from "@gravelnote/sync";
import type { z } from "zod";

/** All that storage and sync need to know about a record type. */
export type RecordDescriptor<Data = unknown> = {
  /** The record's `type` in the API. */
  type: string;
  /** Holds the live records, with columns `id` and `data` (JSON). Other columns must be generated from `data`. */
  table: string;
  /** Checks the structure of `data`. Limits are enforced where a value is entered. */
  schema: z.ZodType<Data>;
  /** A record is erased with its parent and counts towards the parent's sync state. */
  getParent?(data: Data): RecordKey | null;
};
