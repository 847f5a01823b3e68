import type { ReactNode, Ref } from "react";
import {
  ScrollView,
  type ScrollViewInstance,
  type ScrollViewProps,
  StyleSheet,
} from "react-native";
import { GUTTER } from "../../theme/theme";

/** A screen's scrolling body. It takes focus, so that a keyboard can scroll plain text too. */
export function Page(props: ScrollViewProps & { ref?: Ref<ScrollViewInstance> }): ReactNode {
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
  page: { gap: GUTTER, padding: GUTTER },
});
