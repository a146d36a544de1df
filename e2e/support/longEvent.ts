import {
  MAX_EVENT_CATEGORY_COUNT,
  MAX_EVENT_TRACK_COUNT,
  MAX_LONG_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TRACK_CHECKPOINT_COUNT,
} from "@gravelnote/domain/limits";

import { type SeededEvent, seedEvent } from "../../dev/seed/seedEvent";
import type { HttpSession } from "../../test/httpSession";

const FILLER = " 🏍 over the Great Dividing Range";

/** `prefix`, padded with words and emoji to `length` code points. */
export function buildLongText(prefix: string, length = MAX_TITLE_LENGTH): string {
  const characters = Array.from(prefix + FILLER.repeat(length));
  return characters.slice(0, length).join("").trim();
}

/** A live event at every limit: its texts, its categories, its tracks, and the checkpoints of "Stage 1". */
export function seedLongEvent(organiser: HttpSession): Promise<SeededEvent> {
  return seedEvent(organiser, {
    name: buildLongText("Marathon"),
    locationText: buildLongText("Mansfield"),
    description: buildLongText("Ride", MAX_LONG_TEXT_LENGTH),
    categoryNames: Array.from({ length: MAX_EVENT_CATEGORY_COUNT }, (_, index) => buildLongText(`Class ${index + 1}`)),
    tracks: Array.from({ length: MAX_EVENT_TRACK_COUNT }, (_, index) => ({
      name: buildLongText(`Stage ${index + 1}`),
      difficulty: "expert",
      route: { seed: index, lengthM: index === 0 ? 200_000 : 3000 },
      checkpointPoints: Array(index === 0 ? MAX_TRACK_CHECKPOINT_COUNT : 2).fill(10_000),
    })),
  });
}
