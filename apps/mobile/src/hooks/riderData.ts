import { getTrickBand } from "@spindrift/catalog";
import {
  type Bag,
  computeLevelProgress,
  computePoints,
  type Goal,
  type LevelProgress,
  type Plan,
  type Spot,
} from "@spindrift/domain";
import { useMemo } from "react";

import type { Profile } from "../api/types";
import type { LocalQuery } from "../db/localQuery";
import { getBag } from "../repositories/bag";
import { listGoals } from "../repositories/goals";
import { listPlans } from "../repositories/plans";
import { findProfile } from "../repositories/profile";
import { listSpots } from "../repositories/spots";
import { useLocalQuery } from "./useLocalQuery";

const profileQuery: LocalQuery<Profile | null> = {
  key: ["profile"],
  tableNames: ["profile"],
  read: findProfile,
};
const bagQuery: LocalQuery<Bag> = { key: ["bag"], tableNames: ["bag_entries"], read: getBag };
const goalsQuery: LocalQuery<Goal[]> = { key: ["goals"], tableNames: ["goals"], read: listGoals };
const spotsQuery: LocalQuery<Spot[]> = { key: ["spots"], tableNames: ["spots"], read: listSpots };
const plansQuery: LocalQuery<Plan[]> = { key: ["plans"], tableNames: ["plans"], read: listPlans };

/** Loaded before any signed-in screen mounts, so the hooks below have no loading state. */
export const RIDER_DATA_QUERIES: readonly LocalQuery<unknown>[] = [
  profileQuery,
  bagQuery,
  goalsQuery,
  spotsQuery,
  plansQuery,
];

function useLoadedData<Data>(query: LocalQuery<Data | null>): Data {
  const { data } = useLocalQuery(query);
  if (!data) throw new Error(`Query ${query.key.join()} was read before it had loaded.`);
  return data;
}

export function useProfile(): Profile {
  return useLoadedData(profileQuery);
}

export function useBag(): Bag {
  return useLoadedData(bagQuery);
}

export function useLevelProgress(): LevelProgress {
  const bag = useBag();
  return useMemo(() => computeLevelProgress(computePoints(bag, getTrickBand)), [bag]);
}

export function useGoals(): Goal[] {
  return useLoadedData(goalsQuery);
}

export function useSpots(): Spot[] {
  return useLoadedData(spotsQuery);
}

export function usePlans(): Plan[] {
  return useLoadedData(plansQuery);
}
