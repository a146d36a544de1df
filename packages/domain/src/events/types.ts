/** In ascending order. */
export const DIFFICULTIES = ["beginner", "intermediate", "advanced", "expert"] as const;

export type Difficulty = (typeof DIFFICULTIES)[number];

/** The organiser's choice. It only moves forward: draft, published, cancelled. */
export type Publication = "draft" | "published" | "cancelled";

/** The fields from which an event's status follows. Only a draft can lack hours. */
export type EventSchedule = { publication: Publication; startsAt: number | null; endsAt: number | null };

export type Review = "pending" | "accepted" | "rejected";
