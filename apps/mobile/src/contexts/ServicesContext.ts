import type { Services } from "../platform/services";
import { createRequiredContext } from "./createRequiredContext";

export const [ServicesContext, useServices] = createRequiredContext<Services>(
  "useServices must be called below AppProviders",
);
