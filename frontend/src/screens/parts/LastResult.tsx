import { type Game, resetRotations, rotateSector } from "@randomizer/engine";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { MapEditing } from "../../components/map/MapBlock";
import { ResultView } from "../../components/result/ResultView";
import { AppText } from "../../components/shared/AppText";
import { Artwork } from "../../components/shared/Artwork";
import { editResult } from "../../store/results";
import { useUserStore } from "../../store/userStore";

export function LastResult({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const result = useUserStore(({ lastResults }) => lastResults.get(game.id));
  const editing = useMemo<MapEditing>(
    () => ({
      onTurn: (position) => editResult(game.id, (current) => rotateSector(current, position)),
      onReset: () => editResult(game.id, resetRotations),
    }),
    [game.id]
  );

  if (result)
    return <ResultView game={game} setup={result} title={t("result.title")} editing={editing} />;
  return (
    <View style={styles.empty}>
      <Artwork path={game.coverUrl} size="large" />
      <AppText tone="quiet" style={styles.hint}>
        {t("setup.emptyHint")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: 12, paddingVertical: 32 },
  hint: { alignSelf: "stretch", textAlign: "center" },
});
