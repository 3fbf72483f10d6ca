export const PAID_FEATURES = [
  "watch",
  "briefing",
  "analytics",
  "plans",
  "clips",
  "earlyAccess",
] as const;

export type PaidFeature = (typeof PAID_FEATURES)[number];
