export * from "./elevation";
export * from "./rideSummary";
export * from "./trackChunk";
export type * from "./types";
