export const accountStrings = {
  fetchingBag: "Fetching your bag",
  crashed: "Something went wrong on this screen. Your cards and sessions are still on this phone.",
  storageFailed:
    "Spindrift couldn’t open its data on this phone. Check that there is free space, then try again.",
  useAnotherAccount: "Use another account",
  error: {
    network: "Spindrift can’t be reached. Check your connection and try again.",
    rateLimited: "That was a lot at once. Wait a moment and try again.",
    server: "Spindrift is having trouble right now. Try again in a moment.",
    notFound: "That’s no longer available.",
    forbidden: "You don’t have access to that.",
    unknown: "Something went wrong. Try again.",
  },
} as const;
