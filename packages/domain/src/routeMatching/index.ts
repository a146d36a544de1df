export * from "./applyFix";
export { type IndexedRoute, indexRoute, type NavigationRouteInput } from "./indexedRoute";
export * from "./navigationReadout";
export * from "./navigationState";
export * from "./riderActions";
