import type { Trick } from "@spindrift/domain";

import { i18n } from "./i18n";

/** Joins the parts that are present: "Kite · Los Lances · 14:05". */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** "Kite · Advanced". */
export function describeSportAndBand({ sport, band }: Pick<Trick, "sport" | "band">): string {
  return joinDetails([i18n.t(`sport.${sport}`), i18n.t(`band.${band}`)]);
}
