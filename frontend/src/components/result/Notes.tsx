import type { Note } from "@randomizer/engine";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "../../i18n/words";
import { GUTTER, useTheme } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { TextButton } from "../ui/TextButton";

/** In English letters: about four lines on a phone. */
const MAX_UNFOLDED_LENGTH = 190;
/** The fold's button has this much padding of its own. */
const INSET = 8;

interface Props {
  notes: readonly Note[];
  /** They are what the reader came for, so they never fold. */
  isOpen?: boolean;
  isLarge?: boolean;
}

/** Lines for the table. Past a few lines, they fold. */
export function Notes({ notes, isOpen: staysOpen, isLarge }: Props): ReactNode {
  const words = useWords();
  const { isPrinting } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  if (notes.length === 0) return null;
  const length = notes.reduce((total, { text }) => total + text.length, 0);
  const folds = length > MAX_UNFOLDED_LENGTH && !staysOpen && !isPrinting;
  const isShown = isOpen || !folds;
  return (
    <View testID="notes" style={[styles.notes, isShown && styles.open]}>
      {folds && (
        <TextButton
          icon={isOpen ? "expand-less" : "expand-more"}
          label={words.t("result.notes", { count: notes.length })}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.fold}
        />
      )}
      {isShown &&
        notes.map((note, index) => (
          <View key={index} style={[styles.note, isLarge && styles.large]}>
            <Icon name="info-outline" tone="secondary" size={isLarge ? 20 : 16} />
            <AppText variant={isLarge ? "detail" : "small"} style={styles.text}>
              {words.note(note)}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { maxWidth: "100%", paddingHorizontal: GUTTER - INSET },
  open: { width: "100%", paddingBottom: 3 },
  fold: { alignSelf: "flex-start" },
  note: { flexDirection: "row", gap: 6, paddingVertical: 3, paddingHorizontal: INSET },
  large: { gap: 8, paddingVertical: 5 },
  text: { flex: 1 },
});
