export const homeStrings = {
  noSpot: "No spot yet",
  travel: "Travel",
  openSpots: "{{name}}. Open spots",
  openSpotsTravelling: "{{name}}, travel mode on. Open spots",
  openProfile: "Profile",
  openConditions: "48-hour forecast",
  updating: "Getting the latest forecast…",
  gusts: "kt · gusts {{gust}}",
  plan: {
    today: "Today’s plan",
    upNext: "Up next",
    briefing: "Briefing",
    nothingNext: "You’ve landed every trick in this sport. Time to turn them gold.",
    create: "Plan today’s session",
    createHint: "Picked from your bag and the forecast",
    edit: "Open the plan",
  },
} as const;
