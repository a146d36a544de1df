export * from "./bounds";
export * from "./coordinates";
export * from "./encodedPolyline";
export * from "./localProjection";
export * from "./measuredPolyline";
export * from "./simplification";
