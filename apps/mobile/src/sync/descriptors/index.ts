import { categoryDescriptor } from "./category";
import { checkpointDescriptor } from "./checkpoint";
import { checkpointLogDescriptor } from "./checkpointLog";
import { eventDescriptor } from "./event";
import { eventTrackDescriptor } from "./eventTrack";
import { eventUpdateDescriptor } from "./eventUpdate";
import { logReviewDescriptor } from "./logReview";
import { manualLogDescriptor } from "./manualLog";
import { mediaDescriptor } from "./media";
import { participationDescriptor } from "./participation";
import { prizeDescriptor } from "./prize";
import { profileDescriptor } from "./profile";
import type { RecordDescriptor } from "./recordDescriptor";
import { rideDescriptor } from "./ride";
import { roadbookDescriptor } from "./roadbook";
import { trackChunkDescriptor } from "./trackChunk";
import { trackCompletionDescriptor } from "./trackCompletion";

export const recordDescriptors: readonly RecordDescriptor[] = [
  // In push order: parents before children, and bulky types last.
  participationDescriptor,
  checkpointLogDescriptor,
  profileDescriptor,
  trackCompletionDescriptor,
  rideDescriptor,
  roadbookDescriptor,
  eventDescriptor,
  categoryDescriptor,
  eventTrackDescriptor,
  checkpointDescriptor,
  eventUpdateDescriptor,
  logReviewDescriptor,
  manualLogDescriptor,
  prizeDescriptor,
  mediaDescriptor,
  trackChunkDescriptor,
];
