export * from "./attemptTime";
export * from "./fileName";
export * from "./gpx";
export * from "./history";
export * from "./pastSession";
export * from "./series";
export * from "./sessionCards";
export * from "./sessionName";
