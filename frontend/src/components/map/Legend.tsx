import type { PlanetType } from "@randomizer/engine";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { space } from "../../theme/boardColors";
import { AppText } from "../shared/AppText";
import { SectorNumber, ShipMark } from "./marks";
import { PLANET_TYPES, PlanetLayer } from "./PlanetLayer";

const ORIGIN = { x: 0, y: 0 };
const LOST_FLEET_PLANETS: PlanetType[] = ["asteroid", "protoplanet"];

interface Props {
  /** Joined by spaces, so that an unchanged list is an equal prop. */
  shipIds: string;
  nameOf: (id: string) => string;
}

export const MarkerLegend = memo(function MarkerLegend({ shipIds, nameOf }: Props): ReactNode {
  const { t } = useTranslation();
  const planetTypes = PLANET_TYPES.filter(
    (type) => shipIds !== "" || !LOST_FLEET_PLANETS.includes(type)
  );
  return (
    <View style={styles.markers}>
      {planetTypes.map((type) => (
        <Entry key={type} label={t(`map.planet.${type}`)}>
          <PlanetLayer type={type} centers={[ORIGIN]} />
        </Entry>
      ))}
      {shipIds
        .split(" ")
        .filter(Boolean)
        .map((id) => (
          <Entry key={id} label={nameOf(id)}>
            <ShipMark {...ORIGIN} shipId={id} />
          </Entry>
        ))}
    </View>
  );
});

/** Says which way up each tile goes. */
export const SideLegend = memo(function SideLegend({
  outlinedNumbers,
}: {
  outlinedNumbers: string;
}): ReactNode {
  const { t } = useTranslation();
  const entry = (label: string, number: string, isOutlined: boolean): ReactNode => (
    <Entry label={label} reach={16}>
      <SectorNumber x={0} y={2.5} number={number} isOutlined={isOutlined} rotation={0} />
    </Entry>
  );
  return (
    <View style={styles.sides}>
      {entry(t("map.solid"), "01", false)}
      {outlinedNumbers !== "" &&
        entry(t("map.outlined", { numbers: outlinedNumbers }), outlinedNumbers.slice(0, 2), true)}
    </View>
  );
});

function Entry({
  label,
  reach = 10.5,
  children,
}: {
  label: string;
  reach?: number;
  children: ReactNode;
}): ReactNode {
  const size = 2.2 * reach;
  return (
    <View style={styles.entry}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        style={styles.mark}
        viewBox={`${-reach} ${-reach} ${2 * reach} ${2 * reach}`}
      >
        {children}
      </Svg>
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  markers: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, rowGap: 4 },
  sides: { gap: 4 },
  entry: { flexDirection: "row", alignItems: "center", gap: 6 },
  // On the map's own ground, or a light theme would make solid look outlined.
  mark: { flexShrink: 0, borderRadius: 6, backgroundColor: space.sector },
  label: { flexShrink: 1 },
});
