import type { Game, MapDescription } from "@randomizer/engine";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Tappable } from "../../components/ui/Tappable";
import { useWords } from "../../i18n/words";
import { TOUCH_SIZE } from "../../theme/theme";
import { centerOf, type Frame } from "./geometry";
import { degreesOf } from "./mapWords";
import { controlIdOf } from "./TileTarget";

interface Props {
  game: Game;
  map: MapDescription;
  frame: Frame;
  /** Points on screen to one of the drawing's units. */
  scale: number;
  onTurn?: (position: number) => void;
}

/** Invisible buttons over the drawing, which keyboards and screen readers can reach. */
export function SectorButtons({ game, map, frame, scale, onTurn }: Props): ReactNode {
  const words = useWords();
  return (
    <View style={styles.middle}>
      {map.sectors.map((sector) => {
        const { id, position, numberHex } = sector;
        const { x, y } = centerOf(numberHex, map.tilt);
        const name = words.nameOfId(game, id);
        return (
          <SectorButton
            key={position}
            position={position}
            label={words.t("map.sector", {
              name,
              position: position + 1,
              degrees: degreesOf(sector, map),
            })}
            left={(x - frame.x - frame.width / 2) * scale - TOUCH_SIZE / 2}
            top={(y - frame.y - frame.height / 2) * scale - TOUCH_SIZE / 2}
            onTurn={onTurn}
          />
        );
      })}
    </View>
  );
}

interface ButtonProps extends Record<"position" | "left" | "top", number>, Pick<Props, "onTurn"> {
  label: string;
}

function SectorButton({ position, label, left, top, onTurn }: ButtonProps): ReactNode {
  const style: ViewStyle[] = [styles.button, { left, top }];
  const id = controlIdOf(position);
  return onTurn ? (
    <Tappable
      testID={id}
      controlId={id}
      aria-label={label}
      style={style}
      onPress={() => onTurn(position)}
    />
  ) : (
    <View testID={id} accessible role="img" aria-label={label} style={style} />
  );
}

const styles = StyleSheet.create({
  // The drawing is centred in its parent, so the buttons are placed from there.
  middle: { position: "absolute", left: "50%", top: "50%" },
  button: {
    position: "absolute",
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
  },
});
