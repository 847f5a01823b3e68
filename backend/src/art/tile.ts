import type { Box, Layer, Silhouette, TileSymbol } from "./kit";
import { letteringIn } from "./lettering";
import type { Panel, Token } from "./panel";
import { placed, svgDocument } from "./svg";

/** Markup whose top left corner is its origin. */
interface Figure {
  markup: string;
  width: number;
  height: number;
}

const SYMBOL_GAP = 4;
const ROW_GAP = 8;
const OUTLINE_WIDTH = 11;

export function drawTile({ layers, panels }: Silhouette, face: readonly Panel[]): string {
  const contents = panels.map((box, index) => {
    const rows = face[index] ?? [];
    return rows.length > 0 ? fitted(columnOf(rows.map(rowOf)), box) : "";
  });
  return svgDocument([
    `<g stroke-linejoin="round" stroke-linecap="round">`,
    ...layers.map(layerMarkup),
    ...contents,
    `</g>`,
  ]);
}

function layerMarkup({ path, fill = "none", stroke, strokeWidth }: Layer): string {
  const line = stroke ? ` stroke="${stroke}" stroke-width="${strokeWidth}"` : "";
  return `<path fill="${fill}"${line} d="${path}"/>`;
}

function figureOf({ symbol, amount, held }: Token): Figure {
  const parts = symbol.layers.map(layerMarkup);
  if (symbol.holds && held.length > 0) parts.push(fitted(rowOf(held), symbol.holds));
  if (symbol.amount && amount) parts.push(amountMarkup(amount, symbol.amount));
  const [width, height] = symbol.size;
  return { markup: parts.join(""), width, height };
}

function amountMarkup(
  amount: string,
  { box, fill, outline }: NonNullable<TileSymbol["amount"]>
): string {
  const digits = letteringIn(amount, box, fill);
  // The outline goes underneath, since a stroke on top would thin the digits.
  return outline
    ? `<g stroke="${outline}" stroke-width="${OUTLINE_WIDTH}">${digits}</g>${digits}`
    : digits;
}

function rowOf(tokens: readonly Token[]): Figure {
  const figures = tokens.map(figureOf);
  const height = Math.max(...figures.map((figure) => figure.height));
  let markup = "";
  let left = 0;
  for (const figure of figures) {
    markup += placed(figure.markup, left, (height - figure.height) / 2, 1);
    left += figure.width + SYMBOL_GAP;
  }
  return { markup, width: left - SYMBOL_GAP, height };
}

function columnOf(rows: readonly Figure[]): Figure {
  const width = Math.max(...rows.map((row) => row.width));
  let markup = "";
  let top = 0;
  for (const row of rows) {
    markup += placed(row.markup, (width - row.width) / 2, top, 1);
    top += row.height + ROW_GAP;
  }
  return { markup, width, height: top - ROW_GAP };
}

/** As large as the box allows, and centred in it. */
function fitted({ markup, width, height }: Figure, [left, top, boxWidth, boxHeight]: Box): string {
  const scale = Math.min(boxWidth / width, boxHeight / height);
  const x = left + (boxWidth - width * scale) / 2;
  const y = top + (boxHeight - height * scale) / 2;
  return placed(markup, x, y, scale);
}
