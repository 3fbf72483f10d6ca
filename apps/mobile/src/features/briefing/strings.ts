export const briefingStrings = {
  title: "Briefing",
  loadFailed: "Your sessions couldn’t be read from this phone.",
  conditions: {
    noSpot: "Add your spot to get the verdict, the best window and tricks that suit the day.",
    addSpot: "Add a spot",
    window: "Best window",
    bestWindWindow: "Your best wind",
    record: "In {{wind}} you land {{rate}}: {{sample}}.",
    recordWithheld:
      "Log {{attemptCount}} attempts over {{sessionCount}} sessions in wind like this to see your landing rate for it.",
  },
  firstTrick: {
    overline: "Start with",
    reason: {
      leadUp:
        "It leads into {{target}}, and you landed {{landedCount}} of {{attemptCount}} in the last 30 days.",
      reliable:
        "You landed {{landedCount}} of {{attemptCount}} in the last 30 days. Open with a landing.",
      nearGold_one: "You’ve been landing it, and one more landing turns it gold.",
      nearGold_other: "You’ve been landing it, and {{count}} more landings turn it gold.",
      warmUp: "It’s in your bag and on the plan, so it makes an easy warm-up.",
      unlocked: "It’s the first trick on the plan that you’re ready for.",
    },
    none: "None of your recent or planned tricks suits these conditions. Just ride, or change the plan.",
  },
  plan: {
    today: "Today’s plan",
    suggested: "Suggested plan",
    edit: "Edit",
    save: "Make a plan",
    unsuitable: "Outside their wind or swell range for this forecast: {{tricks}}.",
  },
  bails: {
    title: "Recent bails",
    sample_one: "{{count}} attempt in 30 days",
    sample_other: "{{count}} attempts in 30 days",
    count: "Bails",
    tally_one: "{{count}} attempt, on {{day}}",
    tally_other: "{{count}} attempts, last on {{day}}",
    none: "No trick is giving you trouble. Time to try something harder.",
    withheld: "Log Landed and Bailed while you ride to get a cue for each trick that you miss.",
  },
  gold: {
    title: "Close to gold",
    progress: "{{landCount}} of {{total}} landings",
    today_one: "1 more landing. It can turn gold today.",
    today_other: "{{count}} more landings. It can turn gold today.",
    later: "{{landCount}} more landings, over {{sessionCount}} more sessions.",
    withheld: "Tricks show here once you’ve landed them {{minimum}} times in sessions.",
  },
  goal: {
    title: "Your goal",
    remaining_one: "{{count}} trick to go",
    remaining_other: "{{count}} tricks to go",
    next: "Next step toward {{goal}}",
    ready: "You’ve landed every lead-up. Go for it.",
    reached: "You landed it. Pin your next goal.",
    path: "See the whole path",
    withheld: "Pin a goal trick to get the next step toward it here.",
    choose: "Choose a goal",
  },
} as const;
