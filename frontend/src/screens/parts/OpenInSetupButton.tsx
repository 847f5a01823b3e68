import { choicesFor, type Game, type Setup, type SetupSettings } from "@randomizer/engine";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ViewStyle } from "react-native";
import { ConfirmDialog } from "../../components/shared/ConfirmDialog";
import { Pill } from "../../components/shared/Pill";
import { useCatalogueWords } from "../../i18n/catalogueWords";
import type { Navigation } from "../../navigation/routes";
import { replaceResult } from "../../store/results";
import { changeChoices, choicesOf, useUserStore } from "../../store/userStore";

interface Props {
  game: Game;
  settings: SetupSettings;
  /** Absent for a link whose setup cannot be shown: then only its settings are taken. */
  setup?: Setup;
  style?: ViewStyle;
}

export function OpenInSetupButton({ game, settings, setup, style }: Props): ReactNode {
  const { t } = useTranslation();
  const title = useCatalogueWords().title(game);
  const navigation = useNavigation<Navigation>();
  const [question, setQuestion] = useState<"share.replaceResult" | "share.replaceSettings">();
  const choices = choicesFor(game, settings);

  function open(): void {
    changeChoices(game.id, () => choices);
    if (setup) replaceResult(setup);
    navigation.reset({
      routes: [{ name: "Home" }, { name: "GameSetup", params: { gameId: game.id } }],
    });
  }

  function askOrOpen(): void {
    const state = useUserStore.getState();
    const own = choicesOf(state, game.id);
    const losesChoices = (["disabledExpansionIds", "excludedComponentIds"] as const).some((list) =>
      own[list].some((id) => !choices[list].includes(id))
    );
    if (setup && state.lastResults.has(game.id)) setQuestion("share.replaceResult");
    else if (losesChoices) setQuestion("share.replaceSettings");
    else open();
  }

  return (
    <>
      <Pill main label={t("share.open")} onPress={askOrOpen} style={style} />
      {question && (
        <ConfirmDialog
          title={t("share.replaceTitle")}
          body={t(question, { title })}
          confirmLabel={t("share.replace")}
          onConfirm={open}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </>
  );
}
