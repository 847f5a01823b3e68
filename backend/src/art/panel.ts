import * as v from "valibot";
import type { Kit, TileSymbol } from "./kit";

/** One use of a symbol. */
export interface Token {
  symbol: TileSymbol;
  amount?: string;
  held: Token[];
}

/** Rows of tokens, from the top. */
export type Panel = Token[][];

const MAX_PANEL_LENGTH = 120;
const COMMA_OUTSIDE_BRACKETS = /,(?![^(]*\))/;
const TOKEN = /^(?:(?<amount>[\d+X∞]{1,3}) )?(?<name>[a-z][a-z\d-]*)(?:\((?<held>[^()]+)\))?$/;

/** Reads text such as `action(1 gem, 2 coin) / 3 point`. Empty text leaves a panel blank. */
export function panelSchema(symbols: Kit["symbols"]): v.GenericSchema<string, Panel> {
  return v.pipe(
    v.string(),
    v.maxLength(MAX_PANEL_LENGTH, `A panel has at most ${MAX_PANEL_LENGTH} characters`),
    v.rawTransform(({ dataset, addIssue }) => {
      const refuse = (message: string): void => addIssue({ message });
      const rows = dataset.value === "" ? [] : dataset.value.split("/");
      return rows.map((row) => readRow(row, symbols, refuse));
    })
  );
}

function readRow(row: string, symbols: Kit["symbols"], refuse: (message: string) => void): Token[] {
  return row.split(COMMA_OUTSIDE_BRACKETS).flatMap((text) => {
    const { amount, name, held } = TOKEN.exec(text.trim())?.groups ?? {};
    const symbol = name && Object.hasOwn(symbols, name) ? symbols[name] : undefined;
    if (!name) refuse(`"${text.trim()}" is not like "coin", "2 coin" or "action(2 coin)"`);
    else if (!symbol) refuse(`No symbol is named "${name}"`);
    else if (amount && !symbol.amount) refuse(`The symbol "${name}" has no "amount"`);
    else if (held && !symbol.holds) refuse(`The symbol "${name}" has no "holds"`);
    else return { symbol, amount, held: held ? readRow(held, symbols, refuse) : [] };
    return [];
  });
}
