import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../theme/theme";
import { CELL_GAP } from "./measure";

interface Props {
  /** How many children would fill the row. */
  count: number;
  /** By column. The others give way to a column that needs more than its share. */
  leastWidths?: readonly number[];
  children: ReactNode;
}

/** One row of equal columns, a child in each. */
export function Columns({ count, leastWidths, children }: Props): ReactNode {
  const cells = Children.toArray(children);
  return (
    <View style={styles.row}>
      {Array.from({ length: count }, (_, column) => (
        <View
          key={column}
          style={[styles.column, leastWidths && { minWidth: leastWidths[column] }]}
        >
          {cells[column]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: CELL_GAP, paddingBottom: CELL_GAP, paddingHorizontal: GUTTER },
  column: { flex: 1 },
});
