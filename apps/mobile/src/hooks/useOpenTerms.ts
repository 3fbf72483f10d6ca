import { useTranslation } from "react-i18next";

import { showToast } from "../components";
import { useServices } from "../services/ServicesContext";

/** Returns a function that opens the terms of use, or null if the build has no `termsUrl`. */
export function useOpenTerms(): (() => void) | null {
  const { t } = useTranslation("shared");
  const { links, termsUrl } = useServices();
  if (!termsUrl) return null;
  return () => {
    links.openInBrowser(termsUrl).catch(() => showToast(t("terms.failed"), { kind: "error" }));
  };
}
