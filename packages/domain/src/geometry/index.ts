export * from "./coordinates";
