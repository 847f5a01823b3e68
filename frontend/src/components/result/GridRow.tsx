import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** One row of equal columns, a child in each. */
export function GridRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.row, Children.count(children) <= 3 && styles.roomy]}>
      {Children.map(children, (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4, marginHorizontal: -12 },
  roomy: { gap: 10, marginHorizontal: -6 },
  column: { flex: 1 },
});
