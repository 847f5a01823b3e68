import {
  expansionsInPlay,
  type Game,
  isRepeatedBySeed,
  optionsInPlay,
  type Setup,
} from "@randomizer/engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWords, type Words } from "../../i18n/words";
import { GUTTER } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";

const MAX_EXPANSIONS_NAMED = 3;

function factsOf(game: Game, { settings }: Setup, words: Words): string[] {
  const { t } = words;
  const { playerCount, excludedComponentIds, playedComponentIds = [] } = settings;
  const expansions = expansionsInPlay(game, settings.enabledExpansionIds);
  const [on, total] = [expansions.length, game.expansions.length];

  const facts = [t("setup.playerCount", { count: playerCount })];
  if (on > 1 && on === total) facts.push(t("result.allExpansions"));
  else if (on > MAX_EXPANSIONS_NAMED && total > 2 * MAX_EXPANSIONS_NAMED) {
    facts.push(t("result.someExpansions", { on, total }));
  } else if (on > 0) facts.push(...expansions.map(words.name));
  else if (total > 0) facts.push(t("result.baseOnly"));
  for (const { option, value, isDefault } of optionsInPlay(game, settings)) {
    if (!isDefault) facts.push(`${words.name(option)}: ${words.name(value)}`);
  }
  if (excludedComponentIds.length > 0)
    facts.push(t("setup.excluded", { number: excludedComponentIds.length }));
  if (playedComponentIds.length > 0)
    facts.push(t("played.avoided", { number: playedComponentIds.length }));
  return facts;
}

interface Props {
  game: Game;
  setup: Setup;
  onCopySeed: () => void;
}

/** A result's own settings, whatever the controls say now, and how to repeat it. */
export function Summary({ game, setup, onCopySeed }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { seed, edits = [] } = setup;
  const isRepeated = isRepeatedBySeed(setup);
  const lines = isRepeated
    ? [
        t("result.seed", { seed }),
        ...(edits.length > 0 ? [t("redraw.count", { count: edits.length })] : []),
      ]
    : [t("result.editedSeed", { seed }), t("result.repeatByLink")];
  return (
    <View style={styles.summary}>
      <AppText testID="summary" variant="small" style={styles.facts}>
        {factsOf(game, setup, words).join(" · ")}
      </AppText>
      <Tappable
        aria-label={isRepeated ? `${lines[0]}. ${t("seed.copy")}` : undefined}
        onPress={onCopySeed}
        style={styles.seed}
      >
        <AppText testID="seed" variant="caption" tone="quiet" style={styles.seedText}>
          {lines.join("\n")}
        </AppText>
        {isRepeated && <Icon name="content-copy" tone="quiet" size={16} />}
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
  facts: { flexGrow: 1, flexBasis: 140, paddingVertical: 4 },
  seed: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 4 },
  seedText: { flexShrink: 1, textAlign: "right" },
});
