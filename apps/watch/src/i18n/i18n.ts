// Hermes has no Intl.PluralRules, so the polyfill loads before i18next.
import "intl-pluralrules";

import { createInstance } from "i18next";

import { type StringKey, strings } from "./strings";

const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: strings } },
  lng: "en",
  keySeparator: false,
  initAsync: false,
  // React renders text as text.
  interpolation: { escapeValue: false },
});

export function translate(key: StringKey, values: Record<string, string | number> = {}): string {
  return i18n.t(key, key, values);
}
