import type { Database } from "../../db/database";
import type { Clock } from "../../platform/deviceTypes";
import type { RecordStore } from "../records/recordStore";
import type { ResponseCache } from "../responseCache";

export type OrganiserDependencies = { database: Database; records: RecordStore; cache: ResponseCache; clock: Clock };
