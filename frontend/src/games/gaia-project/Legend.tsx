import type { Game, MapDescription, MapTile } from "@randomizer/engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/ui/AppText";
import { Sheet, SheetBody } from "../../components/ui/Sheet";
import { useWords } from "../../i18n/words";
import { space, tileColors, type TileKind } from "./colors";
import { frameAround, pathOf, tilesOf } from "./geometry";
import { PLANET_TYPES } from "./lettering";
import { Numbers, Planets, Ship, TopArrows } from "./marks";
import { Path, Svg } from "./svg";

const ORIGIN = { x: 0, y: 0 };
const ONE_HEX = "-11 -11 22 22";

export function Legend({ game, map }: { game: Game; map: MapDescription }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { sectors, deepSpace, interspaces } = map;
  const planets = tilesOf(map).flatMap((tile) => tile.planets);
  const outlined = [...sectors, ...deepSpace]
    .filter((tile) => tile.isOutlined)
    .map(({ number }) => number)
    .sort();
  const hasBlank = interspaces.some((tile) => !tile.shipId && tile.planets.length === 0);

  function tileEntry(kind: TileKind, [tile]: MapTile[], label: string): ReactNode {
    if (!tile) return null;
    const { x, y, width, height } = frameAround([tile], map.tilt);
    return (
      <Entry label={label} viewBox={`${x} ${y} ${width} ${height}`}>
        <Path d={pathOf([tile], "ground", map.tilt)} fill={tileColors[kind].fill} />
        <Path
          d={pathOf([tile], "edge", map.tilt)}
          fill="none"
          stroke={tileColors[kind].rim}
          strokeWidth={width / 24}
        />
      </Entry>
    );
  }

  return (
    <Sheet title={t("map.legend")}>
      <SheetBody>
        <View testID="legend" style={styles.entries}>
          {tileEntry("sector", sectors, t("map.kind.sector"))}
          {tileEntry("deepSpace", deepSpace, t("map.kind.deepSpace"))}
          {tileEntry(
            "interspace",
            interspaces,
            t(hasBlank ? "map.interspacesWithBlank" : "map.kind.interspace")
          )}
          <Entry label={t("map.top")}>
            <TopArrows arrows={[{ ...ORIGIN, degrees: 0 }]} />
          </Entry>
          <Entry label={t("map.solid")}>
            <Numbers tiles={[{ ...ORIGIN, number: "01" }]} isOutlined={false} />
          </Entry>
          {outlined[0] && (
            <Entry label={`${t("map.outlined")}: ${outlined.join(", ")}`}>
              <Numbers tiles={[{ ...ORIGIN, number: outlined[0] }]} isOutlined />
            </Entry>
          )}
        </View>
        <View style={styles.entries}>
          {PLANET_TYPES.filter((type) => planets.some((planet) => planet.type === type)).map(
            (type) => (
              <Entry key={type} label={t(`map.planet.${type}`)}>
                <Planets type={type} centers={[ORIGIN]} />
              </Entry>
            )
          )}
          {interspaces.map(
            ({ shipId }) =>
              shipId && (
                <Entry key={shipId} label={words.nameOfId(game, shipId)}>
                  <Ship shipId={shipId} center={ORIGIN} />
                </Entry>
              )
          )}
        </View>
      </SheetBody>
    </Sheet>
  );
}

interface EntryProps {
  label: string;
  viewBox?: string;
  children: ReactNode;
}

function Entry({ label, viewBox = ONE_HEX, children }: EntryProps): ReactNode {
  return (
    <View style={styles.entry}>
      <Svg aria-hidden width={28} height={28} style={styles.mark} viewBox={viewBox}>
        {children}
      </Svg>
      <AppText variant="small" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: "row", flexWrap: "wrap", rowGap: 6, paddingBottom: 4 },
  entry: {
    minWidth: "50%",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingRight: 8,
  },
  // On the map's own ground, or a light theme would make solid look outlined.
  mark: { flexShrink: 0, borderRadius: 6, backgroundColor: space.void },
  label: { flexShrink: 1 },
});
