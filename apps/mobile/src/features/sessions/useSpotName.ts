import { useSpots } from "../../hooks/riderData";

export function useSpotName(spotId: string | null): string | undefined {
  return useSpots().find(({ id }) => id === spotId)?.name;
}
