export * from "./inputSchemas";
export * from "./limits";
export * from "./textLength";
