import type { Schemas } from "../../api/schemas";
import type { Participation } from "./participationRepository";

export type EventDetail = Schemas["EventDetail"];

/** An event as this phone knows it, which can be ahead of the server. */
export type RiderEvent = EventDetail & {
  /** The rider's category, or null if the rider has not joined. */
  categoryId: string | null;
  isJoinUnsent: boolean;
  /** The error code with which the server rejected the last join or category change. */
  joinRejectionCode: string | null;
};

export function toRiderEvent(detail: EventDetail, participation: Participation | undefined): RiderEvent {
  const accepted = participation?.rejectionCode === null ? participation : undefined;
  return {
    ...detail,
    categoryId: accepted?.categoryId ?? detail.joinedCategoryId,
    isJoinUnsent: accepted?.isUnsent ?? false,
    joinRejectionCode: participation?.rejectionCode ?? null,
  };
}
