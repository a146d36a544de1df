import { checkpointLogDescriptor } from "./checkpointLog";
import { mediaDescriptor } from "./media";
import { participationDescriptor } from "./participation";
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
  mediaDescriptor,
  trackChunkDescriptor,
];
