export * from "./batches";
export * from "./requestError";
export * from "./serialTask";
export * from "./steps";
export * from "./syncService";
export type * from "./types";
export * from "./versionRules";
