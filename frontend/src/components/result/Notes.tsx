import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { TextButton } from "../ui/TextButton";
import { leastEms } from "./fitting";

/** About four lines on a phone. */
const MAX_UNFOLDED_EMS = 100;

/** Lines for the table. Past a few lines, they fold. */
export function Notes({ notes }: { notes: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const folds = leastEms(notes, 1) > MAX_UNFOLDED_EMS;
  return (
    <View testID="notes" style={styles.notes}>
      {folds && (
        <TextButton
          icon={isOpen ? "expand-less" : "expand-more"}
          label={t("result.notes", { count: notes.length })}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.fold}
        />
      )}
      {(isOpen || !folds) &&
        notes.map((note, index) => (
          <View key={index} style={styles.note}>
            <Icon name="info-outline" tone="secondary" size={16} />
            <AppText variant="small" style={styles.text}>
              {note}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: GUTTER },
  fold: { alignSelf: "flex-start", marginLeft: -9 },
  note: { flexDirection: "row", gap: 6, paddingVertical: 3 },
  text: { flex: 1 },
});
