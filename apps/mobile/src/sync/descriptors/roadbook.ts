import { roadbookSchema } from "@gravelnote/domain/roadbook";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

export const roadbookDescriptor: RecordDescriptor<Schemas["RoadbookData"]> = {
  type: "roadbook",
  table: "roadbooks",
  schema: roadbookSchema,
};
