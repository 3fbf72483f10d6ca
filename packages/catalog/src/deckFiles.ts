import kiteBigAir from "../data/kite/big-air.json";
import kiteFoundations from "../data/kite/foundations.json";
import kiteHandlePasses from "../data/kite/handle-passes.json";
import kiteHookedFreestyle from "../data/kite/hooked-freestyle.json";
import kiteHydrofoil from "../data/kite/hydrofoil.json";
import kiteOldSchool from "../data/kite/old-school.json";
import kiteStraplessAndWave from "../data/kite/strapless-and-wave.json";
import kiteUnhooked from "../data/kite/unhooked.json";
import surfAirs from "../data/surf/airs.json";
import surfBarrels from "../data/surf/barrels.json";
import surfFoilSurfing from "../data/surf/foil-surfing.json";
import surfFoundations from "../data/surf/foundations.json";
import surfLipAndSlides from "../data/surf/lip-and-slides.json";
import surfLongboard from "../data/surf/longboard.json";
import surfTurns from "../data/surf/turns.json";
import wakeFoundations from "../data/wake/foundations.json";
import wakeInverts from "../data/wake/inverts.json";
import wakeJumpsAndGrabs from "../data/wake/jumps-and-grabs.json";
import wakeMobesAndDoubles from "../data/wake/mobes-and-doubles.json";
import wakeRails from "../data/wake/rails.json";
import wakeRaleysAndCableAir from "../data/wake/raleys-and-cable-air.json";
import wakeSpins from "../data/wake/spins.json";
import wingFlips from "../data/wing/flips.json";
import wingFoundations from "../data/wing/foundations.json";
import wingJumps from "../data/wing/jumps.json";
import wingSpins from "../data/wing/spins.json";
import wingTransitions from "../data/wing/transitions.json";
import wingWaves from "../data/wing/waves.json";
import type { DeckFile } from "./schema";

/** In display order. JSON imports widen enums to string; the tests validate each file. */
export const deckFiles = [
  kiteFoundations,
  kiteHookedFreestyle,
  kiteOldSchool,
  kiteBigAir,
  kiteUnhooked,
  kiteHandlePasses,
  kiteStraplessAndWave,
  kiteHydrofoil,
  wingFoundations,
  wingTransitions,
  wingJumps,
  wingSpins,
  wingFlips,
  wingWaves,
  wakeFoundations,
  wakeJumpsAndGrabs,
  wakeSpins,
  wakeInverts,
  wakeMobesAndDoubles,
  wakeRaleysAndCableAir,
  wakeRails,
  surfFoundations,
  surfTurns,
  surfLipAndSlides,
  surfBarrels,
  surfAirs,
  surfLongboard,
  surfFoilSurfing,
] as DeckFile[];
