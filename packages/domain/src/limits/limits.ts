// The server enforces the same values through its OpenAPI file. Lengths count Unicode code points.

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt reads at most 72 bytes. */
export const MAX_PASSWORD_BYTES = 72;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_HAZARD_TEXT_LENGTH = 120;
export const MAX_LONG_TEXT_LENGTH = 20_000;

export const MAX_RIDE_POINT_COUNT = 500_000;

export const MAX_WAYPOINT_COUNT = 1_000;
export const MAX_ROADBOOK_BYTES = 1_000_000;
export const MAX_ROUTE_POINT_COUNT = 100_000;

export const MAX_PHOTO_SIDE_PX = 1_600;

export const MAX_EVENT_TRACK_COUNT = 50;
export const MAX_EVENT_CATEGORY_COUNT = 50;
export const MAX_TRACK_CHECKPOINT_COUNT = 500;
export const MIN_CHECKPOINT_RADIUS_M = 25;
export const MAX_CHECKPOINT_RADIUS_M = 500;
export const DEFAULT_CHECKPOINT_RADIUS_M = 100;
export const MAX_CHECKPOINT_CODE_LENGTH = 12;
export const MAX_CHECKPOINT_POINTS = 10_000;
