import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../shared/AppText";
import { Artwork } from "../shared/Artwork";
import { GridRow } from "./GridRow";
import type { Piece } from "./resultReader";

interface Props {
  /** As they lie on the table, from the top. */
  rows: Piece[][];
}

// Names do not fit six or four abreast on a phone. So the emblems keep the table's shape,
// and a key gives the names under the same numbers.

export function NumberedRows({ rows }: Props): ReactNode {
  return rows.map((row, rowIndex) => (
    <GridRow key={rowIndex}>
      {row.map((piece, index) => (
        <View key={index} aria-hidden style={styles.cell}>
          <AppText variant="number" tone="primary">
            {rows.slice(0, rowIndex).flat().length + index + 1}
          </AppText>
          <Artwork path={piece.imageUrl} />
        </View>
      ))}
    </GridRow>
  ));
}

export function NumberedKey({ rows }: Props): ReactNode {
  return (
    <View style={styles.key}>
      {rows.flat().map(({ name, detail }, index) => (
        <View key={index} testID="piece" style={styles.line}>
          <AppText variant="number" tone="primary" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText variant="strong" style={styles.name}>
            {name}
            {detail !== "" && <AppText variant="detail" tone="quiet">{`\n${detail}`}</AppText>}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: "center", gap: 2 },
  key: { gap: 6 },
  line: { flexDirection: "row", gap: 10 },
  number: { minWidth: 20, textAlign: "right" },
  name: { flex: 1 },
});
