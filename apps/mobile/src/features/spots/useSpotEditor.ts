import type { Position, SportRange, Spot } from "@spindrift/domain";
import { useState } from "react";

import type { Database } from "../../db/database";
import { useProfile, useSpots } from "../../hooks/riderData";
import { useLocalWrite } from "../../hooks/useLocalWrite";
import type { RootStackParams } from "../../navigation/params";
import { saveSpot } from "../../repositories/spots";
import { useServices } from "../../services/ServicesContext";
import { spotNameSchema } from "./spotName";

type SpotForm = {
  name: string;
  position: Position | null;
  tideStationId: string;
  sportRanges: SportRange[];
  isHome: boolean;
};

export type SpotEditor = {
  /** Undefined for a new spot. */
  savedSpot: Spot | undefined;
  isSavedAsHome: boolean;
  form: SpotForm;
  nameError: string | null;
  hasChanges: boolean;
  isSaving: boolean;
  updateForm: (changes: Partial<SpotForm>) => void;
  submitForm: (onSaved: () => void) => void;
};

export function useSpotEditor(params: RootStackParams["SpotEditor"] = {}): SpotEditor {
  const { createId } = useServices();
  const { homeSpotId } = useProfile();
  const spots = useSpots();
  const [savedSpot] = useState(() => spots.find((spot) => spot.id === params.spotId));
  const isSavedAsHome = savedSpot !== undefined && savedSpot.id === homeSpotId;
  const [initialForm] = useState((): SpotForm => {
    const { lat, lon } = savedSpot ?? params;
    return {
      name: savedSpot?.name ?? "",
      position: lat === undefined || lon === undefined ? null : { lat, lon },
      tideStationId: savedSpot?.tideStationId ?? "",
      sportRanges: savedSpot?.sportRanges ?? [],
      isHome: savedSpot ? isSavedAsHome : homeSpotId === null,
    };
  });
  const [form, setForm] = useState(initialForm);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const saving = useLocalWrite((database: Database, spot: Spot) =>
    saveSpot(database, spot, { isHome: form.isHome && !isSavedAsHome }),
  );
  const name = spotNameSchema.safeParse(form.name);

  function submitForm(onSaved: () => void): void {
    setIsSubmitted(true);
    if (!name.success || !form.position) return;
    const spot: Spot = {
      // A spot that was deleted while it was open gets a new id, because its deletion would win.
      id: spots.find(({ id }) => id === savedSpot?.id)?.id ?? createId(),
      name: name.data,
      lat: form.position.lat,
      lon: form.position.lon,
      tideStationId: form.tideStationId.trim() || null,
      sportRanges: form.sportRanges,
    };
    saving.mutate(spot, { onSuccess: onSaved });
  }

  return {
    savedSpot,
    isSavedAsHome,
    form,
    nameError: (isSubmitted && name.error?.issues[0]?.message) || null,
    hasChanges: JSON.stringify(form) !== JSON.stringify(initialForm),
    isSaving: saving.isPending,
    updateForm: (changes) => setForm((current) => ({ ...current, ...changes })),
    submitForm,
  };
}
