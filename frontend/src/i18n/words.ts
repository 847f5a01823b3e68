import type { Component, Game, Label, Note } from "@randomizer/engine";
import { createContext, useContext } from "react";
import type { Language } from "./index";

/** Reads the catalogue's texts in one language. Missing Korean falls back to English. */
export interface CatalogueWords {
  language: Language;
  title(game: Game): string;
  name(label: Label): string;
  /** The English name, where it is printed on the piece and `name` gives another. */
  printedName(game: Game, component: Component): string;
  detail(component: Component): string;
  note(note: Note): string;
  /** The plural name of a component type or group. */
  term(game: Game, key: string): string;
  /** The heading of what a step deals. */
  heading(game: Game, key: string): string;
}

function wordsIn(language: Language): CatalogueWords {
  const pick = (english: string, korean: string): string =>
    (language === "ko" && korean) || english;
  return {
    language,
    title: ({ title, titleKo }) => pick(title, titleKo),
    name: ({ name, nameKo }) => pick(name, nameKo),
    printedName: ({ terms }, { type, name, nameKo }) =>
      terms[type]?.unnamed || pick(name, nameKo) === name ? "" : name,
    detail: ({ detail, detailKo }) => pick(detail, detailKo),
    note: ({ text, textKo }) => pick(text, textKo),
    term: ({ terms }, key) => pick(terms[key]?.name ?? key, terms[key]?.nameKo ?? ""),
    heading: ({ headings }, key) => {
      const heading = headings.find((one) => one.key === key);
      return heading ? pick(heading.name, heading.nameKo) : key;
    },
  };
}

export const catalogueWords: Record<Language, CatalogueWords> = {
  en: wordsIn("en"),
  ko: wordsIn("ko"),
};

export const LanguageContext = createContext<Language>("en");

export function useCatalogueWords(): CatalogueWords {
  return catalogueWords[useContext(LanguageContext)];
}
