import {
  type Component,
  componentsById,
  type Game,
  type Label,
  type Listing,
  type Note,
  pileTitleOf,
} from "@randomizer/engine";
import type { ParseKeys, TFunction } from "i18next";
import memoize from "lodash/memoize";
import { createContext, useContext } from "react";
import { i18n, type Language } from "./index";

/** The app's strings and the catalogue's texts in one language. Missing Korean falls back to English. */
export interface Words {
  language: Language;
  /** Of several keys, it takes the first that there is a string for. */
  t(key: ParseKeys | ParseKeys[], values?: { count?: number; [name: string]: unknown }): string;
  title(game: Listing): string;
  name(label: Label): string;
  nameOfId(game: Game, componentId: string): string;
  /** The English name, where it is printed on the component and `name` gives another. */
  printedName(game: Game, component: Component): string;
  detail(item: Pick<Component, "detail" | "detailKo">): string;
  note(note: Note): string;
  /** The plural name of a component type or group. */
  term(game: Game, key: string): string;
  /** The heading of what a step deals. */
  heading(game: Game, key: string): string;
}

/** English puts a unit after its number, and Korean before. A longer word might not fit a cell. */
const NUMBER_AND_UNIT =
  /(\d) (?=[A-Za-z.]{1,9}(?![A-Za-z]))|((?:^| )[가-힣]{1,3}) (?=\d+(?:[,.]|$))/g;

const keepUnits = memoize((text: string) => text.replace(NUMBER_AND_UNIT, "$1$2\u00a0"));

/** Finding a string costs more than the text that shows it, so each is found only once. */
function remembering(translate: TFunction): Words["t"] {
  const templateOf = memoize(
    (key: ParseKeys | ParseKeys[], count?: number) =>
      translate(key, { count, skipInterpolation: true }),
    (key, count) => `${key} ${count}`
  );
  return (key, values) => {
    const template = templateOf(key, values?.count);
    return values ? i18n.services.interpolator.interpolate(template, values, "", {}) : template;
  };
}

export function wordsIn(
  language: Language,
  translate: TFunction = i18n.getFixedT(language)
): Words {
  const pick = (english: string, korean: string): string =>
    (language === "ko" && korean) || english;
  const name = (label: Label): string => keepUnits(pick(label.name, label.nameKo));
  const t = remembering(translate);
  return {
    language,
    t,
    title: ({ title, titleKo }) => pick(title, titleKo),
    name,
    nameOfId(game, id) {
      const component = componentsById(game).get(id);
      return component ? name(component) : t("result.removed");
    },
    printedName: ({ terms }, { type, name: english, nameKo }) =>
      terms[type]?.unnamed || pick(english, nameKo) === english ? "" : english,
    detail: ({ detail, detailKo }) => keepUnits(pick(detail, detailKo)),
    note: ({ text, textKo }) => pick(text, textKo),
    term: ({ terms }, key) => pick(terms[key]?.name ?? key, terms[key]?.nameKo ?? ""),
    heading: (game, key) => name(pileTitleOf(game, key)),
  };
}

export const WordsContext = createContext(wordsIn("en"));

export function useWords(): Words {
  return useContext(WordsContext);
}
