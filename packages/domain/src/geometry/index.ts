export * from "./bounds";
export * from "./clampNumber";
export * from "./coordinates";
export * from "./encodedPolyline";
export * from "./localProjection";
export * from "./measuredPolyline";
export * from "./simplification";
