export const subscriptionStrings = {
  upgrade: {
    title: "Go further as a member",
    confirm: "See offers",
    cancel: "Not now",
    reason: {
      plans: "Free riders keep 3 saved plans. Members save as many as they like.",
      clips: "Free riders keep 10 clips. Members post as many as they like.",
      watch: "Members leave the phone on the beach and record from a Wear OS watch.",
      briefing: "Members get a briefing before every ride, built from their own sessions.",
      analytics: "Members see their trends, heatmaps, best spots and best windows.",
      earlyAccess: "Members ride new decks before everyone else.",
    },
  },
} as const;
