import { exclusionsOf, type Game, type Setup } from "@randomizer/engine";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Notes } from "../../components/result/Notes";
import { PieceSheet } from "../../components/result/PieceSheet";
import { ResultPage } from "../../components/result/ResultPage";
import type { Selection } from "../../components/result/selection";
import { ActionBar } from "../../components/ui/ActionBar";
import { AppText } from "../../components/ui/AppText";
import type { ListHandle } from "../../components/list/WindowedList";
import { useCatalogueWords } from "../../i18n/words";
import { copySeed } from "../../store/copySeed";
import { settingsOf } from "../../store/results";
import { GUTTER } from "../../theme/theme";
import { OpenInSetupButton } from "./OpenInSetupButton";

export function SharedResult({ game, setup }: { game: Game; setup: Setup }): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const list = useRef<ListHandle>(null);
  const [tapped, setTapped] = useState<Selection>();
  const excludedIds = exclusionsOf(setup);
  const names = game.components.filter(({ id }) => excludedIds.includes(id)).map(words.name);
  const heading = (
    <View>
      <AppText variant="title" level={2} style={styles.title}>
        {words.title(game)}
      </AppText>
      {names.length > 0 && (
        <Notes notes={[t("share.excludedList", { names: names.join(" · ") })]} />
      )}
    </View>
  );
  return (
    <>
      <ResultPage
        game={game}
        setup={setup}
        list={list}
        controls={heading}
        onSelect={setTapped}
        onCopySeed={() => copySeed(setup.seed, t)}
      />
      <ActionBar>
        <OpenInSetupButton
          game={game}
          settings={settingsOf(setup)}
          setup={setup}
          style={styles.open}
        />
      </ActionBar>
      {tapped && "piece" in tapped && (
        <PieceSheet game={game} piece={tapped.piece} onClose={() => setTapped(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 12, paddingHorizontal: GUTTER },
  open: { flex: 1 },
});
