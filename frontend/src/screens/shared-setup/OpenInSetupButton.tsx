import {
  type Game,
  settingsFor,
  settingsInEffect,
  type Setup,
  type SetupSettings,
} from "@randomizer/engine";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ViewStyle } from "react-native";
import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import { Pill } from "../../components/ui/Pill";
import { useCatalogueWords } from "../../i18n/words";
import type { Navigation } from "../../navigation/routes";
import { currentOf } from "../../store/history/gameHistory";
import { recordOf } from "../../store/history/historyStore";
import { adoptLink } from "../../store/results";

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

  function open(): void {
    adoptLink(game, settings, setup);
    navigation.reset({
      routes: [{ name: "Home" }, { name: "GameSetup", params: { gameId: game.id } }],
    });
  }

  function askOrOpen(): void {
    const record = recordOf(game.id);
    const own = settingsInEffect(game, settingsFor(game, record.choices));
    const losesChoices =
      settings.enabledExpansionIds.some((id) => !own.enabledExpansionIds.includes(id)) ||
      own.excludedComponentIds.some((id) => !settings.excludedComponentIds.includes(id)) ||
      Object.entries(own.options ?? {}).some(([id, value]) => settings.options?.[id] !== value);
    if (setup && currentOf(record)) setQuestion("share.replaceResult");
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
