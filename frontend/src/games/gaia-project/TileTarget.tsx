import type { ReactNode } from "react";
import type { GestureResponderEvent } from "react-native";
import { isStrayTap } from "../../components/ui/strayTaps";
import { Path } from "./svg";

interface Props {
  /** Its place among the map's tiles. A sector's is its position. */
  index: number;
  ground: string;
  onTap: (index: number) => void;
}

export function controlIdOf(index: number): string {
  return `sector-${index}`;
}

/** Takes taps right up to a tile's edge. On phones a group cannot let taps through, so it goes last. */
export function TileTarget({ index, ground, onTap }: Props): ReactNode {
  const tap = (event: GestureResponderEvent): void => {
    if (!isStrayTap(controlIdOf(index), event)) onTap(index);
  };
  return <Path testID={`target-${index}`} d={ground} fill="black" fillOpacity={0} onPress={tap} />;
}
