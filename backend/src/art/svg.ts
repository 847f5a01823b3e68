/** All artwork is drawn on a 100 × 100 square, and is transparent outside its own outline. */
export function svgDocument(parts: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 100 100">${parts.join("")}</svg>`;
}

export const CORNER_RADIUS = 22;

export function backdrop(fill: string): string {
  return `<rect width="100" height="100" rx="${CORNER_RADIUS}" fill="${fill}"/>`;
}

/** Scales `markup` about its origin, and moves that origin to a point. */
export function placed(markup: string, x: number, y: number, scale: number): string {
  if (x === 0 && y === 0 && scale === 1) return markup;
  return `<g transform="translate(${rounded(x, 1)} ${rounded(y, 1)}) scale(${rounded(scale, 4)})">${markup}</g>`;
}

function rounded(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}
