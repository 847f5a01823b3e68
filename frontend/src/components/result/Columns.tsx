import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../theme/theme";
import { CELL_GAP } from "./cells";

/** One row of `count` equal columns, which may end short. Each child must have the style `CELL`. */
export function Columns({ count, children }: { count: number; children: ReactNode }): ReactNode {
  return (
    <View style={styles.line}>
      <View style={[styles.cells, { width: `${(100 * Children.count(children)) / count}%` }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Each column ends in a gap, the last one too, so that all take the same share of the line.
  line: { paddingBottom: CELL_GAP, paddingLeft: GUTTER, paddingRight: GUTTER - CELL_GAP },
  cells: { flexDirection: "row", gap: CELL_GAP, paddingRight: CELL_GAP },
  cell: { flex: 1, minWidth: 0 },
});

export const CELL = styles.cell;
