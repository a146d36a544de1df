export * from "./checkpointForm";
export * from "./eventForm";
export * from "./manualLogForm";
export * from "./timeZones";
export * from "./wallClock";
