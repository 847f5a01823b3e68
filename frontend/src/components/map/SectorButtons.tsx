import { describeMap, type Setup } from "@randomizer/engine";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View, type ViewStyle } from "react-native";
import { Tappable } from "../shared/Tappable";
import { centerOf, frameAround, HEX_RADIUS } from "./geometry";

/** The largest square that stays inside a sector. */
const SIDE = 5.2 * HEX_RADIUS;

interface Props {
  setup: Setup;
  nameOf: (id: string) => string;
  onTurn?: (position: number) => void;
}

/** Invisible buttons over the drawing, which keyboards and screen readers can reach. */
export const SectorButtons = memo(function SectorButtons({
  setup,
  nameOf,
  onTurn,
}: Props): ReactNode {
  const { t } = useTranslation();
  const map = describeMap(setup);
  const frame = frameAround(map);

  return map.sectors.map(({ id, position, rotation, numberHex }) => {
    const { x, y } = centerOf(numberHex);
    const style: ViewStyle = {
      position: "absolute",
      left: share(x - SIDE / 2 - frame.x, frame.width),
      top: share(y - SIDE / 2 - frame.y, frame.height),
      width: share(SIDE, frame.width),
      height: share(SIDE, frame.height),
    };
    const label = t("map.sector", {
      name: nameOf(id),
      position: position + 1,
      degrees: rotation * 60,
    });
    const common = { testID: `sector-${position}`, "aria-label": label, style };
    return onTurn ? (
      <Tappable key={position} {...common} onPress={() => onTurn(position)} />
    ) : (
      <View key={position} {...common} accessible role="img" />
    );
  });
});

function share(length: number, whole: number): DimensionValue {
  return `${(100 * length) / whole}%`;
}
