import type { Component, Game } from "@randomizer/engine";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Artwork } from "../../components/ui/Artwork";
import { Icon } from "../../components/ui/Icon";
import { LabeledRow } from "../../components/ui/LabeledRow";
import { useWords } from "../../i18n/words";
import { setExcluded } from "../../store/choices";

interface Props {
  game: Game;
  component: Component;
  copies: number;
  /** The key of a step that only some of its type suit. */
  alsoFor?: string;
  isExcluded: boolean;
}

/** An excluded row is faded and crossed out, and keeps its height. */
export const ExclusionRow = memo(function ExclusionRow({
  game,
  component,
  copies,
  alsoFor,
  isExcluded,
}: Props) {
  const words = useWords();
  const { t } = words;
  const facts = [
    words.printedName(game, component),
    words.detail(component),
    copies > 1 && t("exclusions.copies", { number: copies }),
    alsoFor && t("exclusions.alsoFor", { step: words.heading(game, alsoFor) }),
  ];
  const picture = (
    <View style={isExcluded && styles.faded}>
      <Artwork path={component.imageUrl} />
    </View>
  );
  return (
    <LabeledRow
      testID={`exclude-${component.id}`}
      role="checkbox"
      aria-checked={isExcluded}
      label={words.name(component)}
      hint={facts.filter(Boolean).join(" · ")}
      isStruck={isExcluded}
      leading={picture}
      onPress={() => setExcluded(game, [component.id], !isExcluded)}
    >
      <Icon
        name={isExcluded ? "disabled-by-default" : "check-box-outline-blank"}
        tone={isExcluded ? "error" : "outline"}
      />
    </LabeledRow>
  );
});

const styles = StyleSheet.create({
  faded: { opacity: 0.3 },
});
