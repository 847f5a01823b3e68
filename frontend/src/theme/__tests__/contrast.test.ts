import { planetColors, shipMarkers } from "../../games/gaia-project/colors";
import { palettes } from "../palettes";

function luminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(color.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(palettes))("the %s palette", (_, colors) => {
  const worst = (role, grounds = ["page", "panel", "inset", "raised"]) =>
    Math.min(...grounds.map((ground) => contrast(colors[role], colors[ground])));

  test.each(["text", "quiet", "primary", "secondary", "star", "error", "success"])(
    "%s is readable on every background",
    (role) => {
      expect(worst(role)).toBeGreaterThanOrEqual(4.5);
    }
  );

  test("outlines and button labels stand out", () => {
    expect(worst("outline")).toBeGreaterThanOrEqual(3);
    expect(worst("onFill", ["fillStart", "fillEnd"])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(Object.entries({ ...planetColors, ...shipMarkers }))(
  "the letter on %s is readable",
  (_, { fill, ink }) => {
    expect(contrast(fill, ink)).toBeGreaterThanOrEqual(4.5);
  }
);
