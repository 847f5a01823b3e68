import { type Game, mainPicksOf } from "@randomizer/engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GrowingList } from "../../components/list/GrowingList";
import { AppText } from "../../components/ui/AppText";
import { useOverlay } from "../../components/ui/Overlay";
import { Sheet } from "../../components/ui/Sheet";
import { Tappable } from "../../components/ui/Tappable";
import { useWords } from "../../i18n/words";
import { PlayedButton } from "../../shell/PlayedButton";
import { recentDrawsOf, type SetupResult } from "../../store/history/gameHistory";
import { useHistory } from "../../store/history/historyStore";
import { showRecent } from "../../store/results";
import { GUTTER, themedStyles } from "../../theme/theme";

interface Props {
  game: Game;
  onShown: () => void;
}

export function RecentDraws({ game, onShown }: Props): ReactNode {
  const { t, language } = useWords();
  const { close } = useOverlay();
  const history = useHistory(game.id, (all) => all);
  const time = new Intl.DateTimeFormat(language, {
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
  });

  function show(draw: SetupResult): void {
    close();
    showRecent(game.id, draw);
    onShown();
  }

  const rows = recentDrawsOf(history).map((draw) => ({
    key: draw.id,
    node: (
      <RecentDraw
        game={game}
        draw={draw}
        time={time}
        isCurrent={draw.id === history.currentId}
        onShow={show}
      />
    ),
  }));
  return (
    <Sheet
      title={t("recent.title")}
      subtitle={history.isShortened ? t("recent.shortened") : undefined}
    >
      <GrowingList rows={rows} firstCount={9} />
    </Sheet>
  );
}

interface DrawProps {
  game: Game;
  draw: SetupResult;
  time: Intl.DateTimeFormat;
  isCurrent: boolean;
  onShow: (draw: SetupResult) => void;
}

function RecentDraw({ game, draw, time, isCurrent, onShow }: DrawProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const styles = useStyles();
  const picks = mainPicksOf(game, draw).map((id) => words.nameOfId(game, id));
  const facts = [
    time.format(new Date(draw.createdAt)),
    t("setup.playerCount", { count: draw.settings.playerCount }),
    ...(isCurrent ? [t("recent.current")] : []),
  ];
  return (
    <View style={styles.row}>
      <Tappable
        testID="recent-draw"
        aria-current={isCurrent}
        onPress={() => onShow(draw)}
        style={styles.draw}
      >
        <AppText variant="tag" tone={isCurrent ? "primary" : "quiet"}>
          {facts.join(" · ")}
        </AppText>
        <AppText variant="detail">
          {picks.join(", ") || t("result.seed", { seed: draw.seed })}
        </AppText>
      </Tappable>
      <PlayedButton game={game} setup={draw} isCompact />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  draw: { flex: 1, gap: 2, paddingVertical: 10, paddingLeft: GUTTER },
}));
