import { z } from "zod";

import type { Schemas } from "../../apps/mobile/src/api/schemas";
import { ApiError, createInvalidFieldError } from "./errors";
import { eventRules } from "./eventRules";
import { coreRules, type RecordRules } from "./recordRules";
import type { FakeState, RecordKey, RecordType, StoredRecord, SyncRecord } from "./state";
import { parseValue } from "./validation";

export const MAX_BATCH_RECORD_COUNT = 100;
export const SYNC_PUSH_ROUTE = "/sync/push";

type Rules = RecordRules<RecordType>;
type PushContext = { state: FakeState; userId: string; route: string };

const rulesByType = new Map<string, Rules>(Object.entries({ ...coreRules, ...eventRules }));
const bodySchema = z.object({ records: z.array(z.unknown()).max(MAX_BATCH_RECORD_COUNT) });
const keySchema = z.object({ type: z.string().catch(""), id: z.string().catch("") }).catch({ type: "", id: "" });

export function pushRecords(push: PushContext, body: unknown): Schemas["PushResponse"] {
  const records = bodySchema.safeParse(body).data?.records;
  if (!records) throw createInvalidFieldError("records", `must be an array of at most ${MAX_BATCH_RECORD_COUNT} items`);
  return { epoch: push.state.epoch, results: records.map((value) => pushRecord(push, value)) };
}

function pushRecord(push: PushContext, value: unknown): Schemas["PushResult"] {
  const key = keySchema.parse(value);
  try {
    const rules = rulesByType.get(key.type);
    if (!rules || (rules.route ?? SYNC_PUSH_ROUTE) !== push.route) {
      throw createInvalidFieldError("type", "is not a type that this route accepts");
    }
    // The type's own schema comes first, because an error from the union names no field.
    parseValue(rules.schemaName, value);
    const winner = applyRecord(push, rules, parseValue("SyncRecord", value));
    return winner ? { ...key, status: "superseded", record: winner } : { ...key, status: "applied" };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const code = error.body.code === "invalid_request" ? "invalid_record" : error.body.code;
    return { ...key, status: code === "parent_missing" ? "deferred" : "rejected", error: { ...error.body, code } };
  }
}

/** Stores `record` unless another version beats it, in which case it returns that version. */
function applyRecord(push: PushContext, rules: Rules, record: SyncRecord): SyncRecord | null {
  const { state, userId } = push;
  const context = { state, userId, id: record.id };
  if (record.deleted === Boolean(record.data)) {
    throw createInvalidFieldError("data", "must be absent exactly when deleted is true");
  }
  const stored = findOwnRecord(push, record);
  if (stored && rules.isStoredVersionFinal?.(stored.record, record)) return stored.record;

  if (!record.data) {
    if (!rules.isDeletable) throw createInvalidFieldError("deleted", `a ${record.type} cannot be deleted`);
    if (stored && !stored.record.deleted) rules.validateDelete?.(context);
    deleteWithChildren(state, stored ?? { record, ownerId: userId, parent: null }, record.updatedAt);
    return null;
  }
  if (stored) {
    const order = compareVersions(record, stored.record);
    if (order === 0) return null;
    if (order < 0 || stored.record.deleted || rules.isImmutable) return stored.record;
  }

  if (rules.deriveId && rules.deriveId(record.data, userId) !== record.id) {
    throw createInvalidFieldError("id", `must be derived from the natural key of the ${record.type}`);
  }
  const parent = rules.getParent?.(record.data) ?? null;
  const storedParent = parent && findOwnRecord(push, parent);
  if (parent && !storedParent) throw new ApiError(400, { code: "parent_missing", message: `no ${parent.type} yet` });
  if (storedParent?.record.deleted) {
    return deleteWithChildren(state, { record, ownerId: userId, parent }, storedParent.record.updatedAt);
  }
  rules.validateWrite?.(context, record.data);
  state.saveRecord({ record, ownerId: userId, parent });
  rules.afterWrite?.(context, record.data);
  return null;
}

function findOwnRecord({ state, userId }: PushContext, key: RecordKey): StoredRecord | undefined {
  const stored = state.findRecord(key);
  if (stored && stored.ownerId !== userId) {
    throw new ApiError(403, { code: "forbidden", message: `the ${key.type} belongs to another account` });
  }
  return stored;
}

function compareVersions(first: SyncRecord, second: SyncRecord): number {
  const encodeData = ({ data }: SyncRecord) => Buffer.from(JSON.stringify(Object.entries(data ?? {}).sort()));
  return first.updatedAt - second.updatedAt || Buffer.compare(encodeData(first), encodeData(second));
}

function deleteWithChildren(state: FakeState, stored: Omit<StoredRecord, "revision">, updatedAt: number): SyncRecord {
  const { data: _data, ...envelope } = stored.record;
  const tombstone = { ...envelope, updatedAt, deleted: true };
  if (state.findRecord(tombstone)?.record.deleted) return tombstone;
  state.saveRecord({ ...stored, record: tombstone });
  if (tombstone.type === "media") state.photosById.delete(tombstone.id);
  for (const child of state.listRecords()) {
    if (child.parent?.type === tombstone.type && child.parent.id === tombstone.id) {
      deleteWithChildren(state, child, updatedAt);
    }
  }
  return tombstone;
}
