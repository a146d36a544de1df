export * from "./sampleRoute";
export * from "./simulateFixes";
