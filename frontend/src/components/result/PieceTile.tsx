import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../shared/AppText";
import { Artwork } from "../shared/Artwork";
import type { Piece } from "./resultReader";

/** A piece for a narrow column: its emblem above its name. */
export function PieceTile({ piece }: { piece: Piece }): ReactNode {
  return (
    <View testID="piece" style={styles.tile}>
      <Artwork path={piece.imageUrl} />
      <AppText variant="caption" style={styles.name}>
        {piece.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", gap: 4 },
  name: { alignSelf: "stretch", textAlign: "center" },
});
