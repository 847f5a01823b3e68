import type { PlacedSector } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, Platform, View, type ViewStyle } from "react-native";
import { Path } from "react-native-svg";
import { isStrayTap } from "../../components/ui/strayTaps";
import { Tappable } from "../../components/ui/Tappable";
import { centerOf, type Frame, HEX_RADIUS, pathsOf } from "./geometry";

/** The largest square that stays inside a sector. */
const SIDE = 5.2 * HEX_RADIUS;

type OnTurn = (position: number) => void;

function controlIdOf(position: number): string {
  return `sector-${position}`;
}

/** Takes taps right up to a sector's edge. On phones a group cannot let taps through, so it goes last. */
export function SectorTarget({
  position,
  cells,
  onTurn,
}: {
  position: number;
  cells: string;
  onTurn: OnTurn;
}): ReactNode {
  const onTap = (event: GestureResponderEvent): void => {
    if (!isStrayTap(controlIdOf(position), event)) onTurn(position);
  };
  // On the web, `onPress` would hand responder props to a DOM node that does not know them.
  const handler: object =
    Platform.OS === "web" ? { onClick: onTap, onPress: null } : { onPress: onTap };
  return <Path testID={`target-${position}`} d={cells} fill="black" fillOpacity={0} {...handler} />;
}

export function sectorTargets(sectors: readonly PlacedSector[], onTurn: OnTurn): ReactNode {
  return sectors.map(({ position, hexes }) => (
    <SectorTarget key={position} position={position} cells={pathsOf(hexes).cells} onTurn={onTurn} />
  ));
}

interface Props {
  sectors: readonly PlacedSector[];
  frame: Frame;
  /** Points on screen to one of the drawing's units. */
  scale: number;
  nameOf: (id: string) => string;
  onTurn?: OnTurn;
}

/** Invisible buttons over the drawing, which keyboards and screen readers can reach. */
export function SectorButtons({ sectors, frame, scale, nameOf, onTurn }: Props): ReactNode {
  const { t } = useTranslation();
  return sectors.map(({ id, position, rotation, numberHex }) => {
    const { x, y } = centerOf(numberHex);
    return (
      <SectorButton
        key={position}
        position={position}
        label={t("map.sector", {
          name: nameOf(id),
          position: position + 1,
          degrees: rotation * 60,
        })}
        left={(x - SIDE / 2 - frame.x) * scale}
        top={(y - SIDE / 2 - frame.y) * scale}
        size={SIDE * scale}
        onTurn={onTurn}
      />
    );
  });
}

interface ButtonProps extends Record<"position" | "left" | "top" | "size", number> {
  label: string;
  onTurn?: OnTurn;
}

function SectorButton({ position, label, left, top, size, onTurn }: ButtonProps): ReactNode {
  const style: ViewStyle = { position: "absolute", left, top, width: size, height: size };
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
