import { changesBetween, type Game, likelyPicksOf } from "@randomizer/engine";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode, RefObject } from "react";
import { View } from "react-native";
import type { ListHandle } from "../../components/list/GrowingList";
import { useListView } from "../../components/list/listView";
import { RESULT_TOP, ResultPage } from "../../components/result/ResultPage";
import { useArtworkAhead } from "../../components/ui/Artwork";
import { useOverlay } from "../../components/ui/Overlay";
import { SCREEN_ONLY } from "../../components/ui/platformProps";
import { TextButton } from "../../components/ui/TextButton";
import { useWords } from "../../i18n/words";
import type { Navigation } from "../../navigation/routes";
import { copySeed } from "../../shell/copySeed";
import { PlayedButton } from "../../shell/PlayedButton";
import { lastEditOf, undone } from "../../store/history/gameHistory";
import { useHistory } from "../../store/history/historyStore";
import { editByHand, useResult } from "../../store/results";
import { themedStyles } from "../../theme/theme";
import { ConflictNotice } from "./ConflictNotice";
import { EditComponentSheet } from "./EditComponentSheet";
import { RedrawSheet } from "./RedrawSheet";

interface Props {
  game: Game;
  list: RefObject<ListHandle | null>;
  controls: ReactNode;
}

/** The scrolling page: the controls, and under them the current result. */
export function CurrentResult({ game, list, controls }: Props): ReactNode {
  const words = useWords();
  const navigation = useNavigation<Navigation>();
  const { open } = useOverlay();
  const result = useResult(game.id);
  const lastEdit = useHistory(game.id, lastEditOf);
  useArtworkAhead(likelyPicksOf(game).map(({ imageUrl }) => imageUrl));

  return (
    <ResultPage
      game={game}
      setup={result}
      list={list}
      heading={controls}
      notice={<ConflictNotice game={game} />}
      action={result && <PlayedButton game={game} setup={result} />}
      floating={<ResultPointer onPress={() => list.current?.jumpTo(RESULT_TOP)} />}
      changes={result && lastEdit && changesBetween(game, undone(result, lastEdit), result)}
      onSelect={(shown) => open(<EditComponentSheet game={game} shown={shown} />)}
      onRedraw={(request) => open(<RedrawSheet game={game} {...request} />)}
      onHandEdit={(edit) => editByHand(game.id, edit)}
      onCopySeed={() => result && copySeed(result, words)}
      onLayOut={() => navigation.navigate("Walk", { gameId: game.id })}
    />
  );
}

/** Where the controls fill the screen, this shows that there is a result under them. */
function ResultPointer({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const isResultBelow = useListView(({ belowKey }) => belowKey === RESULT_TOP);
  return (
    isResultBelow && (
      <View style={styles.pointerRow} {...SCREEN_ONLY}>
        <TextButton
          icon="arrow-downward"
          label={t("result.below")}
          onPress={onPress}
          style={styles.pointer}
        />
      </View>
    )
  );
}

const useStyles = themedStyles((colors) => ({
  pointerRow: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 8,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  pointer: {
    paddingHorizontal: 16,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.panel,
    boxShadow: `0 2px 12px ${colors.glow}`,
  },
}));
