export * from "./downloadArea";
export * from "./logReviews";
export * from "./publishing";
export * from "./status";
export * from "./trackCompletion";
export * from "./types";
