import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import en from "./en.json";
import ko from "./ko.json";

export const LANGUAGES = ["en", "ko"] as const;
export type Language = (typeof LANGUAGES)[number];

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = i18next.use(initReactI18next);

void i18n.init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React already writes every value as text.
  interpolation: { escapeValue: false },
});

/** The first of the device's languages that the app speaks. */
export function languageAmong(codes: readonly (string | null)[]): Language {
  return codes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? "en";
}
