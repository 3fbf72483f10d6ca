// All times are epoch milliseconds, all positions degrees.

export const SPORTS = ["kite", "wing", "wake", "surf"] as const;
export type Sport = (typeof SPORTS)[number];

/** Easiest first. */
export const BANDS = ["grom", "am", "advanced", "pro"] as const;
export type Band = (typeof BANDS)[number];

export type Units = "metric" | "imperial";

export type Position = { lat: number; lon: number };

/** What the card artwork draws. */
export type Motion = {
  kind: "ride" | "carve" | "air" | "invert" | "slide";
  spinDeg: number;
  flipCount: number;
  spinDirection?: "frontside" | "backside";
  flipDirection?: "back" | "front";
  isToeside?: boolean;
  isSwitch?: boolean;
  grab?: "nose" | "tail" | "toeEdge" | "heelEdge" | "double";
  isExtended?: boolean;
  hasHandlePass?: boolean;
  isUnhooked?: boolean;
  kiteLoopCount?: number;
  isBoardOff?: boolean;
  landing?: "blind" | "toeside" | "wrapped" | "revert";
  terrain?: "rail" | "kicker" | "wave" | "lip" | "barrel";
  board?: "directional" | "foil" | "longboard";
};

export type Trick = {
  id: string;
  sport: Sport;
  deckId: string;
  setId: string;
  name: string;
  aliases: string[];
  band: Band;
  prerequisiteIds: string[];
  /** The tricks that list this one as a prerequisite, easiest first. */
  nextIds: string[];
  crossSportTrickIds: string[];
  description: string;
  coachingCue: string;
  motion: Motion;
  earlyAccess: boolean;
  minWindKt?: number;
  maxWindKt?: number;
  minWaveM?: number;
};

export type TrickSet = { id: string; deckId: string; name: string; order: number; tricks: Trick[] };

export type Deck = {
  id: string;
  sport: Sport;
  name: string;
  order: number;
  earlyAccess: boolean;
  sets: TrickSet[];
};

export type TrickMark = { trickId: string; source: "onboarding" | "manual"; markedAt: number };

export type Goal = { sport: Sport; trickId: string };

export type BagEntry = {
  trickId: string;
  state: "landed" | "mastered";
  firstLandedAt: number;
  landCount: number;
  /** The number of sessions that hold a landing. */
  sessionCount: number;
  source: "onboarding" | "session" | "manual";
};

/** Bag entries by trick id. */
export type Bag = ReadonlyMap<string, BagEntry>;

export type TrickState = "locked" | "available" | "landed" | "mastered";

export type AttemptResult = "landed" | "bailed";

export type Attempt = {
  id: string;
  sessionId: string;
  trickId: string;
  result: AttemptResult;
  at: number;
  lat: number | null;
  lon: number | null;
  edited: boolean;
};

/** `speed` is in m/s and `hr` in bpm. */
export type TrackPoint = {
  t: number;
  lat: number | null;
  lon: number | null;
  speed: number | null;
  accuracyM: number | null;
  hr: number | null;
};

export type TrackStats = { distanceM: number; maxSpeedKmh: number; avgHr: number | null };

export type Conditions = {
  windKt: number;
  gustKt: number;
  windDir: number;
  waveM: number | null;
  periodS: number | null;
  tideM: number | null;
};

export type Session = TrackStats & {
  id: string;
  sport: Sport;
  spotId: string | null;
  name: string;
  source: "phone" | "watch" | "manual";
  state: "recording" | "ended" | "reviewed";
  startedAt: number;
  /** Equals `startedAt` while the session is recording. */
  endedAt: number;
  timeZone: string;
  conditions: Conditions | null;
  /** An encoded polyline for thumbnails; empty without a route. */
  routePreview: string;
  pointCount: number;
};

export type WindRange = { minKt: number; maxKt: number; goodDirs: number[] };

export type SportRange = WindRange & { sport: Sport };

export type Spot = Position & {
  id: string;
  name: string;
  tideStationId: string | null;
  sportRanges: SportRange[];
};

export type Plan = {
  id: string;
  name: string;
  sport: Sport;
  trickIds: string[];
  createdAt: number;
  /** When the rider last chose it as the plan of the day. */
  plannedAt: number | null;
  sentToWatchAt: number | null;
};
