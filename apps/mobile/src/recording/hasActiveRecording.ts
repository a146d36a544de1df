import { z } from "zod";

import type { Reader } from "../db/database";

/** True from Start until Save or Discard. It changes with table `active_recording`. */
export async function hasActiveRecording(reader: Reader): Promise<boolean> {
  return (await reader.selectFirstRow(z.object({}), "SELECT singleton FROM active_recording")) !== null;
}
