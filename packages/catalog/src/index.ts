export { listDeckTricks } from "./buildDecks";
export * from "./catalog";
export * from "./search";
