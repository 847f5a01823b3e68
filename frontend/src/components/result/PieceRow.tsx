import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../shared/AppText";
import { Artwork } from "../shared/Artwork";
import type { Piece } from "./resultReader";

interface Props {
  piece: Piece;
  /** Where on the table it goes. */
  place?: string;
}

export function PieceRow({ piece, place }: Props): ReactNode {
  return (
    <View testID="piece" style={styles.row}>
      <Artwork path={piece.imageUrl} />
      <View style={styles.words}>
        {place && (
          <AppText variant="tag" tone="primary">
            {place}
          </AppText>
        )}
        <AppText variant="strong">{piece.name}</AppText>
        {piece.isRemoved && <RemovedMark />}
        {piece.detail !== "" && (
          <AppText variant="detail" tone="quiet">
            {piece.detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

function RemovedMark(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="detail" tone="error">
      {t("result.removed")}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  words: { flex: 1 },
});
