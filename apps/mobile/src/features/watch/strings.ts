export const watchStrings = {
  title: "Watch",
  unnamedWatch: "Wear OS watch",
  tryAgain: "Try again",
  openSettings: "Open Settings",
  sessionArrived: "A session came in from your watch",
  review: "Review",
  link: {
    connected: "Watch connected",
    recording: "Recording on your watch",
    syncing: "Syncing your watch",
    outOfRange: "Watch not connected",
    outdated: "Watch needs an update",
    poweredOff: "Bluetooth is off",
    unauthorized: "Bluetooth isn’t allowed",
    unsupported: "Bluetooth isn’t available",
  },
  statusRow: { planSent: "plan sent {{time}}", planQueued: "plan waiting" },
  intro: {
    title: "Leave your phone ashore",
    message: "Record your route, speed and heart rate on your wrist, and log tricks with one key.",
    example: "Example",
    membersOnly: "For members",
    find: "Find my watch",
    unlock: "Unlock watch tracking",
  },
  supported: {
    title: "Which watches?",
    wearOs: "Watches with GPS on Wear OS 4 or later, such as Galaxy Watch and Pixel Watch.",
    others:
      "Apple Watch and Garmin can’t run Spindrift. A watch that broadcasts heart rate can still send it to a phone session, for free.",
  },
  keys: {
    title: "One key on the water",
    click: { gesture: "Press", meaning: "Landed" },
    doubleClick: { gesture: "Twice", meaning: "Bailed" },
    hold: { gesture: "Hold", meaning: "Tricks, undo, end" },
    rotary: "No spare key? Turn the crown to choose, then touch and hold the screen.",
  },
  scan: {
    title: "Looking for your watch",
    foundTitle: "Pick your watch",
    message: "Open Spindrift on your watch and keep it next to your phone.",
    faceHeading: "Spindrift",
    faceCaption: "Ready to pair",
    searching: "Searching nearby",
    tapToPair: "Tap to pair",
  },
  confirm: {
    title: "Confirm on your watch",
    message: "If your watch shows {{code}}, choose Pair there.",
    faceHeading: "Your code",
    faceCaption: "Pair?",
    waiting: "Waiting for your watch",
    systemPrompt: "Your phone and watch may first ask to pair over Bluetooth. Accept on both.",
  },
  problem: {
    poweredOff: { title: "Bluetooth is off", message: "Turn on Bluetooth to reach your watch." },
    unauthorized: {
      title: "Allow Bluetooth",
      message: "Spindrift needs permission to reach nearby devices. Allow it in Settings.",
    },
    unsupported: {
      title: "No Bluetooth here",
      message: "This phone doesn’t have the Bluetooth that a watch needs.",
    },
    noneFound: {
      title: "No watch found",
      message: "Install Spindrift on your watch, open it, and check that its Bluetooth is on.",
    },
    declined: { title: "Not paired", message: "Your watch said no. Try again and choose Pair." },
    pairedToOtherAccount: {
      title: "Someone else’s watch",
      message: "It’s paired with another account. Choose Unpair on the watch first.",
    },
    notInForeground: {
      title: "Open Spindrift there",
      message: "Spindrift has to be on your watch’s screen while you pair.",
    },
    alreadyRecording: {
      title: "It’s recording",
      message: "End the session on your watch, then pair.",
    },
    outdated: {
      title: "Time to update",
      message: "Update Spindrift on your phone and your watch so they can talk.",
    },
    connectionLost: {
      title: "Lost your watch",
      message: "It stopped answering. Keep it close, with Spindrift open.",
    },
  },
  paired: {
    faceCaption: "Battery",
    battery: "battery {{percent}}%",
    outOfRange: "Your watch records on its own. Open Spindrift on it near your phone to sync.",
    lapsed:
      "Your membership has ended. Recorded sessions still sync, but you can’t start new ones.",
    renew: "Renew",
    storeFailed_one: "A session couldn’t be saved here. It’s still on your watch.",
    storeFailed_other: "{{count}} sessions couldn’t be saved here. They’re still on your watch.",
    transfer_one: "Receiving your session · {{percent}}%",
    transfer_other: "Receiving session {{number}} of {{count}} · {{percent}}%",
    transferHint: "If the link drops, it picks up where it stopped.",
    plans: "Plans",
    planSent: "Sent {{time}}",
    noPlans: "Today’s plan goes over by itself. Without one, your watch offers your next tricks.",
  },
  unpair: {
    open: "Unpair watch",
    title: "Unpair watch?",
    message:
      "Your tricks and plans leave the watch. Sessions it hasn’t sent stay on it until you pair again.",
    confirm: "Unpair",
  },
  plan: {
    send: "Send to watch",
    queued: "Waiting for watch",
    queuedHint: "It goes over as soon as your watch is near, with Spindrift open.",
    delivered: "On your watch",
    deliveredHint: "Sent {{time}}. Changes follow by themselves.",
  },
  record: {
    start: "Record on watch",
    started: "Over to your watch. Have a good one!",
    closed: {
      title: "Open it on your watch",
      message: "Open Spindrift on your watch and keep it near your phone, then try again.",
    },
    alreadyRecording: {
      title: "Already recording",
      message: "Your watch has a session going. End it there first.",
    },
    subscriptionRequired: {
      title: "Still syncing",
      message: "Your membership is on its way to your watch. Try again in a moment.",
    },
  },
} as const;
