import glyphMap from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json";
import { ICON_NAMES } from "../../src/components/ui/iconNames";
import { subset } from "./subset";

const FONT_FILE =
  "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf";

/** CSS that draws each `data-icon`. The font is inside it, since no system font can stand in. */
export async function iconStyles(): Promise<string[]> {
  const font = await subset(
    FONT_FILE,
    ICON_NAMES.map((name) => glyphMap[name])
  );
  const source = `url(data:font/woff2;base64,${font.toString("base64")})`;
  return [
    `@font-face { font-family: Icons; font-display: swap; src: ${source}; }`,
    "[data-icon] { display: block; flex: none; width: 1em; font: 1em/1 Icons; }",
    ...ICON_NAMES.map(
      (name) => `[data-icon="${name}"]::before { content: "\\${glyphMap[name].toString(16)}"; }`
    ),
  ];
}
