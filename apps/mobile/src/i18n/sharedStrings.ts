export const sharedStrings = {
  sport: { kite: "Kite", wing: "Wing", wake: "Wake", surf: "Surf" },
  band: { grom: "Grom", am: "Am", advanced: "Advanced", pro: "Pro" },
  result: { landed: "Landed", bailed: "Bailed" },
} as const;
