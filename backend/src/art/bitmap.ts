/** An SVG's own size of 256 pixels stays sharp up to 85 points, at three pixels to the point. */
export async function toWebp(svg: string): Promise<Buffer> {
  // Loaded on first use, so that a server that is only checking data files stays small and quick.
  const { default: sharp } = await import("sharp");
  return sharp(Buffer.from(svg)).webp({ quality: 82, effort: 2 }).toBuffer();
}
