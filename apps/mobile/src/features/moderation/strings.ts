export const moderationStrings = {
  report: {
    title: { clip: "Report clip", message: "Report message", user: "Report rider" },
    intro: "What’s wrong? A moderator will take a look. The rider won’t know who reported it.",
    reason: {
      spam: "Spam or a scam",
      harassment: "Bullying or harassment",
      hate: "Hate or violence",
      sexual: "Nudity or sexual content",
      other: "Something else",
    },
    details: "Details (optional)",
    reasonMissing: "Choose a reason.",
    send: "Report",
    sent: "Thanks. A moderator will take a look.",
  },
  block: {
    title: "Block {{name}}?",
    message:
      "You won’t see their messages or clips, and neither of you is notified about the other’s messages. They aren’t told. You can unblock them in Settings.",
    confirm: "Block",
    done: "{{name}} is blocked.",
  },
  unblock: {
    title: "Unblock {{name}}?",
    message: "You’ll see their messages and clips again.",
    confirm: "Unblock",
    label: "Unblock {{name}}",
    done: "{{name}} is unblocked.",
  },
  list: {
    title: "Blocked riders",
    intro: "You don’t see these riders’ messages or clips.",
    emptyTitle: "No one is blocked",
    emptyMessage: "You can block a rider from their profile, or from one of their messages.",
  },
} as const;
