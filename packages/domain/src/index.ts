export * from "./bag/bag";
export * from "./bag/level";
export * from "./types";
