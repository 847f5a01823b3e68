import {
  differencesFromChoices,
  encodeShare,
  type Game,
  type Setup,
  type SetupSettings,
} from "@randomizer/engine";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import { useOverlay } from "../../components/ui/Overlay";
import { Pill, type PillProps } from "../../components/ui/Pill";
import { describeDifference } from "../../i18n/describeSettings";
import { useWords } from "../../i18n/words";
import type { Navigation } from "../../navigation/routes";
import { historyOf } from "../../store/history/historyStore";
import { adoptLink, resultOf } from "../../store/results";

interface Props extends Pick<PillProps, "main" | "style"> {
  game: Game;
  settings: SetupSettings;
  /** Absent for a link whose setup cannot be shown: then only its settings are taken. */
  setup?: Setup;
  names?: string[];
}

export function OpenInSetupButton({ game, settings, setup, names, ...pill }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation<Navigation>();
  const overlay = useOverlay();

  function open(): void {
    adoptLink(game, settings, setup, names);
    navigation.reset({
      routes: [{ name: "Home" }, { name: "GameSetup", params: { gameId: game.id } }],
    });
  }

  function askOrOpen(): void {
    const own = resultOf(game.id);
    const replacesResult = setup && own && encodeShare(own) !== encodeShare(setup);
    const changes = [
      ...(replacesResult ? [t("share.replacesResult")] : []),
      ...differencesFromChoices(game, historyOf(game.id).choices, settings).map((difference) =>
        describeDifference(difference, game, words)
      ),
    ];
    if (changes.length === 0) return open();
    overlay.open(
      <ConfirmDialog
        title={t("share.replaceTitle")}
        body={t("share.replaceBody", { title: words.title(game) })}
        changes={changes}
        confirmLabel={t("share.replace")}
        onConfirm={open}
      />
    );
  }

  return <Pill {...pill} label={t("share.open")} onPress={askOrOpen} />;
}
