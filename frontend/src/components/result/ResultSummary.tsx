import type { Game, Setup } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCatalogueWords } from "../../i18n/catalogueWords";
import { AppText } from "../shared/AppText";

interface Props {
  game: Game;
  setup: Setup;
  title: string;
}

/** The settings and seed that a result was drawn with, whatever the controls say now. */
export function ResultSummary({ game, setup, title }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const { playerCount, enabledExpansionIds, excludedComponentIds } = setup.settings;
  const enabled = game.expansions.filter(({ id }) => enabledExpansionIds.includes(id));

  const facts = [t("setup.playerCount", { count: playerCount })];
  if (enabled.length > 1 && enabled.length === game.expansions.length)
    facts.push(t("result.allExpansions"));
  else if (enabled.length > 0) facts.push(...enabled.map(words.name));
  else if (game.expansions.length > 0) facts.push(t("result.baseOnly"));
  if (excludedComponentIds.length > 0)
    facts.push(t("setup.excluded", { number: excludedComponentIds.length }));

  return (
    <View style={styles.summary}>
      <View style={styles.titleLine}>
        <AppText variant="title" level={2} style={styles.title}>
          {title}
        </AppText>
        <AppText testID="seed" selectable variant="detail" tone="quiet">
          {t("result.seed", { seed: setup.seed })}
        </AppText>
      </View>
      <AppText variant="detail" tone="quiet">
        {facts.join(" · ")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingHorizontal: 4 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 12,
  },
  title: { maxWidth: "100%" },
});
