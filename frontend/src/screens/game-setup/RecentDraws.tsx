import { type Game, handsOf, type SetupResult } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/ui/Icon";
import { LabeledRow } from "../../components/ui/LabeledRow";
import { Sheet } from "../../components/ui/Sheet";
import { type CatalogueWords, useCatalogueWords } from "../../i18n/words";
import { RECENT_DRAWS } from "../../store/history/gameHistory";
import { useRecord } from "../../store/history/historyStore";
import { GUTTER } from "../../theme/theme";

const MAX_PICKS = 5;

interface Props {
  game: Game;
  onPick: (result: SetupResult) => void;
  onClose: () => void;
}

export function RecentDraws({ game, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const { draws, currentId } = useRecord(game.id, (record) => record);
  const time = new Intl.DateTimeFormat(words.language, {
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
  });
  return (
    <Sheet title={t("recent.title")} onClose={onClose}>
      <View style={styles.rows}>
        {draws
          .slice(-RECENT_DRAWS)
          .reverse()
          .map((draw) => (
            <LabeledRow
              key={draw.id}
              testID="recent-draw"
              aria-current={draw.id === currentId}
              label={`${time.format(new Date(draw.createdAt))} · ${t("setup.playerCount", { count: draw.settings.playerCount })}`}
              hint={mainPicksOf(game, draw, words).join(", ")}
              onPress={() => onPick(draw)}
            >
              {draw.id === currentId && <Icon name="check" tone="primary" />}
            </LabeledRow>
          ))}
      </View>
    </Sheet>
  );
}

/** The pieces of the first step with printed names: the seats' if they have any, else the table's. */
function mainPicksOf(
  { terms, components }: Game,
  draw: SetupResult,
  words: CatalogueWords
): string[] {
  const hands = handsOf(draw);
  const named = hands.filter(({ type }) => !terms[type]?.unnamed);
  const key = (named.find(({ seat }) => seat) ?? named.at(-1) ?? hands[0])?.key;
  const ids = hands
    .flatMap((hand) => (hand.key === key ? hand.componentIds : []))
    .slice(0, MAX_PICKS);
  return ids.map((id) =>
    words.name(components.find((piece) => piece.id === id) ?? { name: id, nameKo: "" })
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -GUTTER },
});
