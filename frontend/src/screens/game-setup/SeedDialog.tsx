import { explainShortages, type Game } from "@randomizer/engine";
import { type ReactNode, useState } from "react";
import { Dialog } from "../../components/ui/Dialog";
import { Field } from "../../components/ui/Field";
import { Notice } from "../../components/ui/Notice";
import { useOverlay } from "../../components/ui/Overlay";
import { Pill } from "../../components/ui/Pill";
import { useWords } from "../../i18n/words";
import { Shortages } from "../../shell/Shortages";
import { useSettings } from "../../store/choices";
import { parseSeed } from "../../utils/seeds";
import { OfflineNotice } from "./OfflineNotice";
import { useFreshGame } from "./useFreshGame";

interface Props {
  game: Game;
  /** What was typed when the dialog last closed without a draw. */
  keptText: string;
  onKeep: (text: string) => void;
  /** Returns whether it drew. */
  onDraw: (game: Game, seed: number) => boolean;
}

/** Stays open until its seed has been drawn. */
export function SeedDialog({ game, keptText, onKeep, onDraw }: Props): ReactNode {
  const { t } = useWords();
  const { close } = useOverlay();
  const [text, setText] = useState(keptText);
  const [refusedText, setRefusedText] = useState<string>();
  const fresh = useFreshGame(game.id);
  const shortages = explainShortages(game, useSettings(game));

  function type(typed: string): void {
    setText(typed);
    onKeep(typed);
  }

  function submit(): void {
    const seed = parseSeed(text);
    if (seed === undefined) return setRefusedText(text);
    void fresh.run((current) => {
      if (!onDraw(current, seed)) return;
      onKeep("");
      close();
    });
  }

  return (
    <Dialog title={t("seed.use")} body={t("seed.help")}>
      <Field
        autoFocus
        label={t("seed.label")}
        inputMode="numeric"
        value={text}
        onChangeText={type}
        onSubmitEditing={submit}
      />
      <Pill main busy={fresh.isWaiting} label={t("seed.draw")} onPress={submit} />
      <Pill label={t("app.cancel")} onPress={close} />
      {text === refusedText && <Notice text={t("problem.badSeed")} />}
      <OfflineNotice fresh={fresh} />
      <Shortages game={game} shortages={shortages} />
    </Dialog>
  );
}
