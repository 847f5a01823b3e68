import { explainShortages, type Game } from "@randomizer/engine";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInputInstance } from "react-native";
import { Dialog } from "../../components/ui/Dialog";
import { Field } from "../../components/ui/Field";
import { Notice } from "../../components/ui/Notice";
import { Pill } from "../../components/ui/Pill";
import { Shortages } from "../../shell/Shortages";
import { useSettings } from "../../store/choices";
import { parseSeed } from "../../utils/seeds";
import { OfflineNotice } from "./OfflineNotice";
import { useFreshGame } from "./useFreshGame";

interface Props {
  game: Game;
  /** What was typed when the dialog last closed without a draw. */
  keptText: string;
  onDraw: (game: Game, seed: number) => void;
  onClose: (textToKeep: string) => void;
}

/** Stays open until its seed has been drawn. */
export function SeedDialog({ game, keptText, onDraw, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(keptText);
  const [refusedText, setRefusedText] = useState<string>();
  const field = useRef<TextInputInstance>(null);
  const fresh = useFreshGame(game.id);
  const shortages = explainShortages(game, useSettings(game));
  const close = (): void => onClose(text);

  function submit(): void {
    const seed = parseSeed(text);
    if (seed === undefined) return setRefusedText(text);
    void fresh.run((current) => onDraw(current, seed));
  }

  return (
    // On Android, `autoFocus` comes before the dialog has a window, and brings no keyboard.
    <Dialog
      title={t("seed.use")}
      body={t("seed.help")}
      onClose={close}
      onShow={() => field.current?.focus()}
    >
      <Field
        ref={field}
        label={t("seed.label")}
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      {text === refusedText && <Notice text={t("problem.badSeed")} />}
      <OfflineNotice fresh={fresh} />
      <Shortages game={game} shortages={shortages} />
      <Pill main busy={fresh.isWaiting} label={t("seed.draw")} onPress={submit} />
      <Pill label={t("app.cancel")} onPress={close} />
    </Dialog>
  );
}
