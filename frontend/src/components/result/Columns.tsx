import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../theme/theme";
import { CELL_GAP } from "./cells";

/** One row of `count` equal columns. Each child must have the style `CELL`. */
export function Columns({ count, children }: { count: number; children: ReactNode }): ReactNode {
  const missing = Math.max(0, count - Children.count(children));
  return (
    <View style={styles.row}>
      {children}
      {Array.from({ length: missing }, (_, column) => (
        <View key={column} style={styles.cell} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: CELL_GAP, paddingBottom: CELL_GAP, paddingHorizontal: GUTTER },
  // Equal widths that all shrink alike, whatever padding each cell has.
  cell: { flexBasis: "100%", flexShrink: 1, minWidth: 0 },
});

export const CELL = styles.cell;
