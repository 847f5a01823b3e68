import { describeMap, findClashes, type Setup } from "@randomizer/engine";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../components/ui/AppText";
import { useWords } from "../../i18n/words";
import { GUTTER } from "../../theme/theme";
import { space } from "./colors";
import { frameAround, pathOf, tilesOf } from "./geometry";
import { CAPTION_HEIGHT, MapCaption } from "./MapCaption";
import { describeClashes } from "./mapWords";
import { Outline } from "./marks";
import { StarMap } from "./StarMap";
import { Path } from "./svg";
import type { TileStep } from "./tileSteps";
import { TileTarget } from "./TileTarget";

interface Props {
  setup: Setup;
  /** The tile to lay now, and its place in the order of building. Absent for the whole map. */
  current?: TileStep & { index: number };
  /** Stands under the whole map, in place of a tile. */
  children?: ReactNode;
  onTapTile: (index: number) => void;
}

/** The map as far as it is built, and beside it the next tile. It changes nothing. */
export function MapStep({ setup, current, children, onTapTile }: Props): ReactNode {
  const words = useWords();
  const { width, height } = useWindowDimensions();
  const isAbreast = width > height;
  const map = describeMap(setup);
  const clashes = findClashes(setup);
  const tiles = tilesOf(map);
  const index = current?.index ?? tiles.length;
  const targets = tiles.map((tile, at) => (
    <TileTarget key={at} index={at} ground={pathOf([tile], "ground", map.tilt)} onTap={onTapTile} />
  ));

  return (
    <View style={[styles.step, isAbreast && styles.abreast]}>
      <View testID="map" style={styles.sky}>
        <View style={styles.drawing}>
          <StarMap map={map} frame={frameAround(tiles, map.tilt)} clashes={clashes}>
            {current && (
              <Path d={pathOf(tiles.slice(0, index), "ground", map.tilt)} fill={space.thinVeil} />
            )}
            <Path d={pathOf(tiles.slice(index + 1), "ground", map.tilt)} fill={space.veil} />
            <Outline
              edges={pathOf(tiles.slice(index, index + 1), "edge", map.tilt)}
              color={space.top}
            />
            {targets}
          </StarMap>
        </View>
        <MapCaption hint={words.t("walk.tapTile")} clashes={describeClashes(clashes, map, words)} />
      </View>
      <View style={[styles.beside, isAbreast && styles.column]}>
        {current ? (
          <View style={[styles.tileAndFacts, isAbreast && styles.stacked]}>
            <View style={[styles.tile, isAbreast && styles.tileAbove]}>
              <StarMap map={current.tile} frame={frameAround(tilesOf(current.tile), map.tilt)} />
            </View>
            <View style={!isAbreast && styles.facts}>
              {current.facts.map((fact) => (
                <AppText key={fact} variant="strong" style={styles.fact}>
                  {fact}
                </AppText>
              ))}
            </View>
          </View>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1 },
  abreast: { flexDirection: "row" },
  sky: {
    flexGrow: 3,
    flexBasis: 170,
    paddingBottom: CAPTION_HEIGHT,
    backgroundColor: space.void,
    userSelect: "none",
  },
  drawing: { flexGrow: 1, minHeight: 150 },
  beside: { flexGrow: 1, minHeight: 104, paddingVertical: 8 },
  column: { flexBasis: 170, flexShrink: 1 },
  tileAndFacts: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: GUTTER,
  },
  stacked: { flexDirection: "column", alignItems: "stretch", justifyContent: "center", gap: 6 },
  tile: {
    flex: 1,
    alignSelf: "stretch",
    minHeight: 88,
    overflow: "hidden",
    borderRadius: 14,
    backgroundColor: space.void,
  },
  tileAbove: { maxHeight: 320 },
  facts: { flex: 1 },
  fact: { paddingVertical: 2 },
});
