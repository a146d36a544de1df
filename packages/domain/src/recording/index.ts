export * from "./elevation";
export { fixSchema, isValidFix, MAX_ACCURACY_M } from "./fixValidation";
export * from "./recordingIntervals";
export * from "./recordLog";
export * from "./rideSummary";
export * from "./signalStatus";
export * from "./trackChunk";
export * from "./trackRecorder";
export type * from "./types";
