export * from "./derivedIds";
export * from "./eligibility";
