import { z } from "zod";

import type { Schemas } from "../../api/schemas";
import type { RecordDescriptor } from "./recordDescriptor";

export const profileDescriptor: RecordDescriptor<Schemas["ProfileData"]> = {
  type: "profile",
  table: "profiles",
  schema: z.object({ displayName: z.string().nullable() }),
};
