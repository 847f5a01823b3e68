import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { Icon } from "../shared/Icon";
import type { BlockProps } from "./resultReader";

interface Props {
  id: string;
  title: string;
  notes?: readonly string[];
  children: ReactNode;
}

/** One card of a result. */
export function Block({ id, title, notes = [], children }: Props): ReactNode {
  return (
    <Card testID={`section-${id}`} style={styles.block}>
      <AppText variant="heading" level={3}>
        {title}
      </AppText>
      {children}
      <Notes notes={notes} />
    </Card>
  );
}

/** A card under a section's own heading and notes. */
export function HeadedBlock({
  reader,
  sectionKey,
  children,
}: BlockProps & Pick<Props, "children">): ReactNode {
  return (
    <Block id={sectionKey} title={reader.titleOf(sectionKey)} notes={reader.notesOf(sectionKey)}>
      {children}
    </Block>
  );
}

export function Notes({ notes }: { notes: readonly string[] }): ReactNode {
  return notes.map((note, index) => (
    <View key={index} style={styles.note}>
      <Icon name="info-outline" tone="secondary" size={18} />
      <AppText variant="detail" style={styles.noteText}>
        {note}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  block: { gap: 12, padding: GUTTER },
  note: { flexDirection: "row", gap: 8 },
  noteText: { flex: 1 },
});
