import { mediaDescriptor } from "./media";
import { profileDescriptor } from "./profile";
import type { RecordDescriptor } from "./recordDescriptor";
import { rideDescriptor } from "./ride";
import { roadbookDescriptor } from "./roadbook";
import { trackChunkDescriptor } from "./trackChunk";

export const recordDescriptors: readonly RecordDescriptor[] = [
  // In push order: parents before children, and bulky types last.
  profileDescriptor,
  rideDescriptor,
  roadbookDescriptor,
  mediaDescriptor,
  trackChunkDescriptor,
];
