import {
  type Change,
  describeMap,
  findClashes,
  type Game,
  MAP_KEY,
  resetRotations,
  rotateSector,
  type Setup,
} from "@randomizer/engine";
import isEqual from "lodash/isEqual";
import { memo, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/ui/IconButton";
import { useOverlay } from "../../components/ui/Overlay";
import { SCREEN_ONLY } from "../../components/ui/platformProps";
import { TextButton } from "../../components/ui/TextButton";
import { useTextScale } from "../../components/ui/TextScale";
import { useWords } from "../../i18n/words";
import { GUTTER } from "../../theme/theme";
import { space } from "./colors";
import { frameAround, pathOf, tilesOf } from "./geometry";
import { Legend } from "./Legend";
import { CAPTION_HEIGHT, MapCaption } from "./MapCaption";
import { degreesOf, describeClashes } from "./mapWords";
import { Outline } from "./marks";
import { SectorButtons } from "./SectorButtons";
import { StarMap } from "./StarMap";
import { TileTarget } from "./TileTarget";

export type HandEdit = <T extends Setup>(setup: T) => T;

/** Below this, the sectors cannot be told apart. */
const LEAST_HEIGHT = 170;

interface Props {
  game: Game;
  setup: Setup;
  width: number;
  /** What the last edit changed. */
  changes: readonly Change[];
  /** Leads the map's own controls. */
  action: ReactNode;
  /** Both are absent where the result is read-only. */
  onEdit?: (edit: HandEdit) => void;
  onRedraw?: () => void;
}

/** The map with its controls. It fills the height that its parent leaves. */
export const MapView = memo(function MapView({
  game,
  setup,
  width,
  changes,
  action,
  onEdit,
  onRedraw,
}: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { open } = useOverlay();
  const map = describeMap(setup);
  const clashes = findClashes(setup);
  const frame = frameAround(tilesOf(map), map.tilt);
  const minHeight = LEAST_HEIGHT * useTextScale();
  const [height, setHeight] = useState(Infinity);
  const [lastTapped, setLastTapped] = useState<number>();

  const drawn = resetRotations(setup).mapLayout;
  const turned = map.sectors.filter(
    ({ position, rotation }) => rotation !== drawn?.[position]?.rotation
  );
  const justTurned = turned.find(({ position }) => position === lastTapped);
  const hint = justTurned
    ? t("map.justTurned", { number: justTurned.number, degrees: degreesOf(justTurned, map) })
    : t(turned.length > 0 ? "map.turnedHint" : "map.tapHint");

  const changedIds = changes.filter(({ key }) => key === MAP_KEY).map(({ id }) => id);
  const changedTiles = changedIds.includes(undefined)
    ? tilesOf(map)
    : [
        ...map.deepSpace.filter(({ id }) => changedIds.includes(id)),
        ...map.interspaces.filter(({ shipId }) => shipId && changedIds.includes(shipId)),
      ];

  const onTurn =
    onEdit &&
    ((position: number): void => {
      setLastTapped(position);
      onEdit((now) => rotateSector(now, position));
    });

  return (
    <>
      <View testID="map" role="group" aria-label={t("map.title")} style={styles.sky}>
        <View
          style={[styles.drawing, { minHeight }]}
          // The height matters only where it makes the map narrower than its pane.
          onLayout={({ nativeEvent: { layout } }) =>
            setHeight(
              layout.height / layout.width < frame.height / frame.width ? layout.height : Infinity
            )
          }
        >
          <StarMap map={map} frame={frame} clashes={clashes}>
            <Outline testID="turned" edges={pathOf(turned, "edge", map.tilt)} color={space.top} />
            <Outline
              testID="changed"
              edges={pathOf(changedTiles, "edge", map.tilt)}
              color={space.changed}
            />
            {onTurn &&
              map.sectors.map((sector) => (
                <TileTarget
                  key={sector.position}
                  index={sector.position}
                  ground={pathOf([sector], "ground", map.tilt)}
                  onTap={onTurn}
                />
              ))}
          </StarMap>
          <SectorButtons
            game={game}
            map={map}
            frame={frame}
            scale={Math.min(width / frame.width, height / frame.height)}
            onTurn={onTurn}
          />
        </View>
        <MapCaption hint={onEdit && hint} clashes={describeClashes(clashes, map, words)} />
      </View>
      <View style={styles.tools} {...SCREEN_ONLY}>
        {action}
        <View style={styles.spacer} />
        <TextButton
          label={t("map.legend")}
          onPress={() => open(<Legend game={game} map={map} />)}
        />
        {onEdit && (
          <IconButton
            icon="restart-alt"
            tone="primary"
            label={t("map.reset")}
            disabled={turned.length === 0}
            onPress={() => onEdit(resetRotations)}
          />
        )}
        {onRedraw && (
          <IconButton
            icon="refresh"
            tone="primary"
            label={t("redraw.named", { name: t("map.title") })}
            onPress={onRedraw}
          />
        )}
      </View>
    </>
  );
}, hasSameMap);

/** Most edits leave the map as it was. */
function hasSameMap(before: Props, after: Props): boolean {
  const shownOf = ({ setup, changes, action: _, ...rest }: Props): object => ({
    ...rest,
    setup: { ...setup, sections: [], seats: [], turnOrder: [], edits: [] },
    changes: changes.filter(({ key }) => key === MAP_KEY),
  });
  return before.action === after.action && isEqual(shownOf(before), shownOf(after));
}

const styles = StyleSheet.create({
  sky: {
    flexGrow: 1,
    paddingBottom: CAPTION_HEIGHT,
    backgroundColor: space.void,
    userSelect: "none",
  },
  drawing: { flexGrow: 1 },
  tools: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingTop: 2,
    paddingLeft: GUTTER - 8,
    paddingRight: GUTTER - 10,
  },
  spacer: { flexGrow: 1 },
});
