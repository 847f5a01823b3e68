import {
  expansionsInPlay,
  exclusionsOf,
  type Game,
  optionsInPlay,
  type Setup,
} from "@randomizer/engine";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { type CatalogueWords, useCatalogueWords } from "../../i18n/words";
import { GUTTER } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";

const MAX_BOXES_NAMED = 3;

function factsOf(game: Game, setup: Setup, words: CatalogueWords, t: TFunction): string[] {
  const { settings } = setup;
  const boxes = expansionsInPlay(game, settings.enabledExpansionIds);
  const [on, total, excluded] = [boxes.length, game.expansions.length, exclusionsOf(setup).length];

  const facts = [t("setup.playerCount", { count: settings.playerCount })];
  if (on > 1 && on === total) facts.push(t("result.allExpansions"));
  else if (on > MAX_BOXES_NAMED && total > 2 * MAX_BOXES_NAMED)
    facts.push(t("result.someExpansions", { on, total }));
  else if (on > 0) facts.push(...boxes.map(words.name));
  else if (total > 0) facts.push(t("result.baseOnly"));
  for (const { option, value, isDefault } of optionsInPlay(game, settings)) {
    if (!isDefault) facts.push(`${words.name(option)}: ${words.name(value)}`);
  }
  if (excluded > 0) facts.push(t("setup.excluded", { number: excluded }));
  return facts;
}

interface Props {
  game: Game;
  setup: Setup;
  onCopySeed: () => void;
}

/** The settings and seed that a result was drawn with, whatever the controls say now. */
export function Summary({ game, setup, onCopySeed }: Props): ReactNode {
  const { t } = useTranslation();
  const facts = factsOf(game, setup, useCatalogueWords(), t);
  const seed = t("result.seed", { seed: setup.seed });
  const count = setup.redraws?.length ?? 0;
  return (
    <View style={styles.summary}>
      <AppText testID="summary" variant="small" style={styles.facts}>
        {facts.join(" · ")}
      </AppText>
      <Tappable aria-label={`${seed}. ${t("seed.copy")}`} onPress={onCopySeed} style={styles.seed}>
        <AppText testID="seed" variant="caption" tone="quiet" style={styles.seedText}>
          {count > 0 ? `${seed}\n${t("redraw.count", { count })}` : seed}
        </AppText>
        <Icon name="content-copy" tone="quiet" size={16} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    paddingHorizontal: GUTTER,
  },
  facts: { flexGrow: 1, flexBasis: 160, paddingVertical: 4 },
  seed: { flexDirection: "row", alignItems: "center", gap: 4 },
  seedText: { textAlign: "right" },
});
