// Hermes has no Intl.PluralRules, so the polyfill loads before i18next.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { english } from "./resources";

declare module "i18next" {
  // biome-ignore lint/style/useConsistentTypeDefinitions: declaration merging needs an interface.
  interface CustomTypeOptions {
    defaultNS: "shared";
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: english },
  lng: "en",
  defaultNS: "shared",
  initAsync: false,
  // React renders text as text.
  interpolation: { escapeValue: false },
});
