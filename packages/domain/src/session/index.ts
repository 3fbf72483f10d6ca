export * from "./fileName";
