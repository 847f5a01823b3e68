import {
  describeMap,
  findClashes,
  type Game,
  isTurnedByHand,
  type Setup,
} from "@randomizer/engine";
import { type ReactNode, useCallback, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCatalogueWords } from "../../i18n/catalogueWords";
import { space } from "../../theme/boardColors";
import { GUTTER } from "../../theme/theme";
import { AfterFirstFrame } from "../shared/AfterFirstFrame";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { Notice } from "../shared/Notice";
import { TextButton } from "../shared/TextButton";
import { frameAround } from "./geometry";
import { MarkerLegend, SideLegend } from "./Legend";
import { SectorButtons } from "./SectorButtons";
import { StarMap } from "./StarMap";

export interface MapEditing {
  onTurn: (position: number) => void;
  onReset: () => void;
}

interface Props {
  game: Game;
  setup: Setup;
  editing?: MapEditing;
}

export function MapBlock({ game, setup, editing }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const nameOf = useCallback(
    (id: string): string =>
      words.name(game.components.find((piece) => piece.id === id) ?? { name: id, nameKo: "" }),
    [game, words]
  );
  // Nobody sees the buttons, so they can follow the drawing a moment later.
  const lagging = useDeferredValue<Setup | null>(setup, null);
  const map = describeMap(setup);
  const clashes = findClashes(setup);
  const tiles = [...map.sectors, ...map.deepSpace];
  const frame = frameAround(map);
  const numberAt = (position: number): string | undefined =>
    map.sectors.find((sector) => sector.position === position)?.number;
  const outlined = tiles.filter(({ isOutlined }) => isOutlined).map(({ number }) => number);

  return (
    <>
      <View testID="map" role="group" aria-label={t("map.title")} style={styles.sky}>
        <View style={{ aspectRatio: frame.width / frame.height }}>
          <View style={StyleSheet.absoluteFill}>
            <StarMap map={map} frame={frame} clashes={clashes} onTurn={editing?.onTurn} />
          </View>
          {lagging && <SectorButtons setup={lagging} nameOf={nameOf} onTurn={editing?.onTurn} />}
        </View>
      </View>
      {/* Below the map, so that it stays still under a tapping finger. */}
      {clashes.map(({ planetType, positions: [first, second] }, index) => (
        <Notice
          key={index}
          text={t("map.clash", {
            planet: t(`map.planet.${planetType}`),
            first: numberAt(first),
            second: numberAt(second),
          })}
        />
      ))}
      <Card style={styles.legend}>
        {editing && (
          <View style={styles.editing}>
            <AppText variant="detail" tone="quiet" style={styles.hint}>
              {t("map.tapHint")}
            </AppText>
            <TextButton
              label={t("map.reset")}
              disabled={!isTurnedByHand(setup)}
              onPress={editing.onReset}
            />
          </View>
        )}
        <SideLegend outlinedNumbers={outlined.sort().join(", ")} />
        <AfterFirstFrame>
          <MarkerLegend
            shipIds={map.interspaces.flatMap(({ shipId }) => shipId ?? []).join(" ")}
            nameOf={nameOf}
          />
        </AfterFirstFrame>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  sky: {
    marginHorizontal: -GUTTER,
    paddingVertical: 8,
    backgroundColor: space.void,
    userSelect: "none",
  },
  legend: { gap: 8, padding: GUTTER },
  editing: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", marginRight: -8 },
  hint: { flexGrow: 1, flexBasis: 120 },
});
