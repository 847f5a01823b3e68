import {
  describeMap,
  findClashes,
  isTurnedByHand,
  resetRotations,
  rotateSector,
} from "@randomizer/engine";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/ui/AppText";
import { IconButton } from "../../components/ui/IconButton";
import { Notice } from "../../components/ui/Notice";
import { TextButton } from "../../components/ui/TextButton";
import { useCatalogueWords } from "../../i18n/words";
import { GUTTER } from "../../theme/theme";
import type { MapViewProps } from "..";
import { space } from "./colors";
import { centerOf, frameAround } from "./geometry";
import { Legend } from "./Legend";
import { MapBuilder } from "./MapBuilder";
import { ClashMark } from "./marks";
import { SectorButtons, sectorTargets } from "./SectorButtons";
import { StarMap, tilesOf } from "./StarMap";

export function MapView({
  game,
  setup,
  width,
  maxHeight,
  onEdit,
  onRedraw,
}: MapViewProps): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const map = describeMap(setup);
  const clashes = findClashes(setup);
  const frame = frameAround(tilesOf(map));
  const scale = Math.min(width / frame.width, maxHeight / frame.height);
  const isTurned = isTurnedByHand(setup);

  const nameOf = (id: string): string =>
    words.name(game.components.find((piece) => piece.id === id) ?? { name: id, nameKo: "" });
  const onTurn = onEdit && ((position: number) => onEdit((now) => rotateSector(now, position)));
  const clashLines = clashes.map(({ planetType, positions }) => {
    const [first, second] = positions.map((position) => map.sectors[position]?.number);
    return t("map.clash", { planet: t(`map.planet.${planetType}`), first, second });
  });

  return (
    <View>
      <View testID="map" role="group" aria-label={t("map.title")} style={styles.sky}>
        <View style={{ width: frame.width * scale, height: frame.height * scale }}>
          <StarMap map={map} frame={frame}>
            {clashes
              .flatMap(({ hexes }) => hexes)
              .map((hex, index) => (
                <ClashMark key={index} {...centerOf(hex)} />
              ))}
            {onTurn && sectorTargets(map.sectors, onTurn)}
          </StarMap>
          <SectorButtons
            sectors={map.sectors}
            frame={frame}
            scale={scale}
            nameOf={nameOf}
            onTurn={onTurn}
          />
        </View>
      </View>
      {/* All below the map, so that it stays still under a tapping finger. */}
      <View style={styles.below}>
        <View style={styles.tools}>
          <TextButton
            icon="fullscreen"
            label={t("map.enlarge")}
            onPress={() => setIsEnlarged(true)}
          />
          <TextButton
            icon={isLegendOpen ? "expand-less" : "expand-more"}
            label={t("map.legend")}
            aria-expanded={isLegendOpen}
            onPress={() => setIsLegendOpen(!isLegendOpen)}
          />
          <View style={styles.spacer} />
          {onEdit && isTurned && (
            <TextButton label={t("map.reset")} onPress={() => onEdit(resetRotations)} />
          )}
          {onEdit && !isTurned && (
            <AppText variant="caption" tone="quiet">
              {t("map.tapHint")}
            </AppText>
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
        {clashLines.length > 0 && <Notice text={clashLines.join("\n")} />}
        {isLegendOpen && <Legend map={map} nameOf={nameOf} />}
      </View>
      {isEnlarged && <MapBuilder map={map} nameOf={nameOf} onClose={() => setIsEnlarged(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { alignItems: "center", backgroundColor: space.void, userSelect: "none" },
  below: { gap: 4, paddingHorizontal: GUTTER },
  tools: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", marginHorizontal: -10 },
  spacer: { flexGrow: 1 },
});
