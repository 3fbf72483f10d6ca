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
  barTitle: "Membership",
  overline: "Spindrift membership",
  title: { free: "Ride with more", member: "You’re a member", lapsed: "Come back in" },
  status: {
    free: "Your watch, your data and no limits.",
    renews: "Renews on {{date}}.",
    ends: "Cancelled. Yours until {{date}}.",
    paidUntil: "Paid until {{date}}.",
    lapsed:
      "Your membership ended on {{date}}. Your cards, sessions, plans and clips are all still here.",
  },
  benefitsTitle: "What members get",
  benefits: {
    watch: {
      title: "Watch sessions",
      message: "Log tricks on a Wear OS watch, and get the next one suggested.",
    },
    briefing: {
      title: "Ride briefing",
      message: "The best window, your plan and what to try first.",
    },
    analytics: {
      title: "Analytics",
      message: "Trends, heatmaps, spot insights and cross-training.",
    },
    plans: {
      title: "Unlimited plans",
      message: "One for every wind and spot. Free riders keep 3.",
    },
    clips: { title: "Unlimited clips", message: "Every landing on video. Free riders keep 10." },
    earlyAccess: {
      title: "Early access",
      message: "New decks first, and the member badge on your profile.",
    },
  },
  plan: { monthly: "Monthly", annual: "Annual" },
  period: { monthly: "a month", annual: "a year" },
  saving: "Save {{percent}}%",
  purchase: "Join for {{price}} {{period}}",
  renewal: "Renews until you cancel.",
  restore: "Restore purchases",
  privacy: "Privacy",
  manage: "Manage in the store",
  terms:
    "Payment goes through your app store account. The membership renews automatically at the same price unless you cancel it in the store at least 24 hours before the period ends.",
  offline: "You’re offline. Connect to join or restore.",
  notice: {
    joined: "Welcome aboard. Everything is unlocked.",
    pending: "Your purchase is waiting for approval. Your membership starts once it goes through.",
    cancelled: "Purchase cancelled. You weren’t charged.",
    refused: "The store declined the payment. Check your payment method there and try again.",
    nothingToRestore: "This store account has no running membership.",
    storeUnavailable:
      "The store isn’t available right now, so memberships can’t be bought or restored.",
    unconfirmed:
      "The store has your purchase, but Spindrift couldn’t confirm it yet. It will try again by itself, and you won’t be charged twice.",
    invalidReceipt:
      "Spindrift couldn’t verify this purchase with the store. Try Restore purchases, or ask the store for a refund.",
    receiptInUse:
      "This membership belongs to another Spindrift account. Sign in to that one to use it.",
    failed: "Something went wrong with the store. Try again.",
  },
} as const;
