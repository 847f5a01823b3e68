import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { parseSeed } from "../../utils/seeds";
import { Dialog } from "../shared/Dialog";
import { Field } from "../shared/Field";
import { Notice } from "../shared/Notice";
import { Pill } from "../shared/Pill";

interface Props {
  onDraw: (seed: number) => void;
  onClose: () => void;
}

export function SeedDialog({ onDraw, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [refusedText, setRefusedText] = useState<string>();

  const submit = (): void => {
    const seed = parseSeed(text);
    if (seed === undefined) return setRefusedText(text);
    onClose();
    onDraw(seed);
  };

  return (
    <Dialog title={t("seed.use")} body={t("seed.help")} onClose={onClose}>
      <Field
        autoFocus
        label={t("seed.label")}
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      {text === refusedText && <Notice text={t("problem.badSeed")} />}
      <Pill main label={t("seed.draw")} onPress={submit} />
      <Pill label={t("app.cancel")} onPress={onClose} />
    </Dialog>
  );
}
