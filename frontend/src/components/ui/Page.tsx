import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";
import { CENTERED, GUTTER } from "../../theme/theme";

/** A screen's scrolling body. It takes focus, so that a keyboard can scroll plain text too. */
export function Page(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  page: { ...CENTERED, gap: GUTTER, padding: GUTTER },
});
