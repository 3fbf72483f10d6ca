/** The map looks the same in both themes, because satellite imagery does. */
export const MAP_COLORS = {
  water: "#0A3A4B",
  grid: "#15505F",
  outline: "#FFFFFF",
  ink: "#07202E",
  scrim: "#07202EB3",
  pins: { landed: "#5BE59A", bailed: "#FF9C94", spot: "#3EE6D2" },
  /** Slowest first. */
  speeds: ["#3EE6D2", "#4DF0A0", "#7DF05A", "#C4F04A", "#FFE14D", "#FFB13D"],
  heat: { none: "rgba(62, 230, 210, 0)", low: "#3EE6D2", medium: "#FFE14D", high: "#FF6B3D" },
} as const;
