import isEqual from "lodash/isEqual";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, type TextInputInstance, View } from "react-native";
import { AppText } from "../../components/ui/AppText";
import { Dialog } from "../../components/ui/Dialog";
import { Field } from "../../components/ui/Field";
import { IconButton } from "../../components/ui/IconButton";
import { useOverlay } from "../../components/ui/Overlay";
import { Pill } from "../../components/ui/Pill";
import { useWords } from "../../i18n/words";
import { playerNames } from "../../store/preferences";
import { setNames } from "../../store/results";
import { valueOf } from "../../store/storage/entries";
import { cleanName, limitTypedName, MAX_NAME_LENGTH } from "../../utils/playerNames";

/** A field for each seat. However the dialog is left, what was typed is kept. */
export function NamesDialog({
  gameId,
  seatCount,
}: {
  gameId: string;
  seatCount: number;
}): ReactNode {
  const { t } = useWords();
  const { close } = useOverlay();
  // Names past this game's seats stay in the list, for a larger game.
  const namesNow = (): string[] => {
    const saved = valueOf(playerNames);
    return Array.from(
      { length: Math.max(seatCount, saved.length) },
      (_, index) => saved[index] ?? ""
    );
  };
  const [typed, setTyped] = useState(namesNow);
  const fields = useRef<(TextInputInstance | null)[]>([]);

  function save(): void {
    const names = typed.map(cleanName);
    if (!isEqual(names, namesNow())) setNames(gameId, names);
  }
  const saveOnClose = useEffectEvent(save);
  useEffect(() => () => saveOnClose(), []);

  const rename = (index: number, text: string): void =>
    setTyped((now) => now.map((name, at) => (at === index ? limitTypedName(text) : name)));
  const moveUp = (index: number): void =>
    setTyped((now) =>
      now.map((name, at) => now[at === index ? at - 1 : at === index - 1 ? index : at] ?? name)
    );

  return (
    <Dialog title={t("names.title")} body={t("names.help", { max: MAX_NAME_LENGTH })}>
      {typed.slice(0, seatCount).map((name, index) => {
        const seat = t("result.seat", { seat: index + 1 });
        const isLast = index === seatCount - 1;
        return (
          <View key={index} style={styles.row}>
            <AppText aria-hidden variant="number" tone="quiet" style={styles.seat}>
              {index + 1}
            </AppText>
            <Field
              ref={(field) => void (fields.current[index] = field)}
              label={seat}
              value={name}
              autoCapitalize="words"
              enterKeyHint={isLast ? "done" : "next"}
              submitBehavior="submit"
              onChangeText={(text) => rename(index, text)}
              onBlur={save}
              onSubmitEditing={isLast ? close : () => fields.current[index + 1]?.focus()}
              style={styles.field}
            />
            <IconButton
              icon="arrow-upward"
              tone="primary"
              label={t("names.moveUp", { name: cleanName(name) || seat })}
              disabled={index === 0}
              onPress={() => moveUp(index)}
            />
          </View>
        );
      })}
      <Pill main label={t("app.done")} onPress={close} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8, marginRight: -8 },
  seat: { minWidth: 12, textAlign: "center" },
  field: { flex: 1, minWidth: 0, paddingHorizontal: 16 },
});
