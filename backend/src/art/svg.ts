/** All artwork is drawn on a 100 × 100 square. The app rounds the corners. */
export function svgDocument(parts: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 100 100">${parts.join("")}</svg>`;
}

export function backdrop(fill: string): string {
  return `<rect width="100" height="100" fill="${fill}"/>`;
}
