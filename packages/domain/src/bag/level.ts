import type { Bag, Band } from "../types";
import type { CardAward } from "./bag";

export const BAND_POINTS: Record<Band, number> = { grom: 1, am: 3, advanced: 6, pro: 10 };

const MASTERY_MULTIPLIER = 1.5;

export type LevelProgress = {
  level: number;
  points: number;
  pointsToNextLevel: number;
  /** From 0 at the start of the level to 1 at the next. */
  fraction: number;
};

/** `getBand` returns undefined for a trick that a later release added; it scores nothing. */
export function computePoints(bag: Bag, getBand: (trickId: string) => Band | undefined): number {
  let points = 0;
  for (const entry of bag.values()) {
    const band = getBand(entry.trickId);
    if (band) points += BAND_POINTS[band] * (entry.state === "mastered" ? MASTERY_MULTIPLIER : 1);
  }
  return points;
}

export function getAwardPoints(kind: CardAward["kind"], band: Band): number {
  return BAND_POINTS[band] * (kind === "gold" ? MASTERY_MULTIPLIER - 1 : 1);
}

function getLevelThreshold(level: number): number {
  return level <= 1 ? 0 : 20 * level * Math.sqrt(level);
}

// Compares against each threshold, because the floating-point inverse misrounds at exact ones.
export function computeLevel(points: number): number {
  let level = 1;
  while (points >= getLevelThreshold(level + 1)) level += 1;
  return level;
}

export function computeLevelProgress(points: number): LevelProgress {
  const level = computeLevel(points);
  const start = getLevelThreshold(level);
  const end = getLevelThreshold(level + 1);
  // Points come in halves, so the remainder is rounded up to one that a rider can score.
  const pointsToNextLevel = Math.ceil((end - points) * 2) / 2;
  return { level, points, pointsToNextLevel, fraction: (points - start) / (end - start) };
}
