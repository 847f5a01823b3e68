import type { MapDescription, MapTile } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AppText } from "../../components/ui/AppText";
import { space, tileColors, type TileKind } from "./colors";
import { frameAround, pathsOf } from "./geometry";
import { ShipMark, TileNumber, TopMark } from "./marks";
import { PLANET_TYPES, PlanetLayer } from "./PlanetLayer";
import { tilesOf } from "./StarMap";

const ORIGIN = { x: 0, y: 0 };
const ONE_HEX = "-11 -11 22 22";

export function Legend({
  map,
  nameOf,
}: {
  map: MapDescription;
  nameOf: (id: string) => string;
}): ReactNode {
  const { t } = useTranslation();
  const { sectors, deepSpace, interspaces } = map;
  const planets = tilesOf(map).flatMap((tile) => tile.planets);
  const outlined = [...sectors, ...deepSpace]
    .filter((tile) => tile.isOutlined)
    .map(({ number }) => number)
    .sort();
  const hasBlank = interspaces.some((tile) => !tile.shipId && tile.planets.length === 0);

  return (
    <View testID="legend" style={styles.legend}>
      <TileEntry kind="sector" tile={sectors[0]} label={t("map.kind.sector")} />
      <TileEntry kind="deepSpace" tile={deepSpace[0]} label={t("map.kind.deepSpace")} />
      <TileEntry
        kind="interspace"
        tile={interspaces[0]}
        label={t(hasBlank ? "map.interspacesWithBlank" : "map.kind.interspace")}
      />
      <Entry label={t("map.top")}>
        <TopMark {...ORIGIN} rotation={0} />
      </Entry>
      <Entry label={t("map.solid")}>
        <TileNumber {...ORIGIN} number="01" isOutlined={false} />
      </Entry>
      {outlined[0] && (
        <Entry label={`${t("map.outlined")}: ${outlined.join(", ")}`}>
          <TileNumber {...ORIGIN} number={outlined[0]} isOutlined />
        </Entry>
      )}
      <View style={styles.lineBreak} />
      {PLANET_TYPES.filter((type) => planets.some((planet) => planet.type === type)).map((type) => (
        <Entry key={type} label={t(`map.planet.${type}`)}>
          <PlanetLayer type={type} centers={[ORIGIN]} />
        </Entry>
      ))}
      {interspaces.map(
        ({ shipId }) =>
          shipId && (
            <Entry key={shipId} label={nameOf(shipId)}>
              <ShipMark {...ORIGIN} shipId={shipId} />
            </Entry>
          )
      )}
    </View>
  );
}

function TileEntry({
  kind,
  tile,
  label,
}: {
  kind: TileKind;
  tile?: MapTile;
  label: string;
}): ReactNode {
  if (!tile) return null;
  const { x, y, width, height } = frameAround([tile]);
  const { cells, edge } = pathsOf(tile.hexes);
  return (
    <Entry label={label} viewBox={`${x} ${y} ${width} ${height}`}>
      <Path d={cells} fill={tileColors[kind].fill} />
      <Path d={edge} fill="none" stroke={tileColors[kind].rim} strokeWidth={width / 24} />
    </Entry>
  );
}

function Entry({
  label,
  viewBox = ONE_HEX,
  children,
}: {
  label: string;
  viewBox?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.entry}>
      <Svg aria-hidden width={28} height={28} style={styles.mark} viewBox={viewBox}>
        {children}
      </Svg>
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, rowGap: 4, paddingBottom: 8 },
  lineBreak: { width: "100%" },
  entry: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
  // On the map's own ground, or a light theme would make solid look outlined.
  mark: { flexShrink: 0, borderRadius: 6, backgroundColor: space.void },
  label: { flexShrink: 1 },
});
