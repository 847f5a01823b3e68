import type { ShownPiece } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCatalogueWords } from "../../i18n/words";
import { themedStyles } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { Artwork } from "../ui/Artwork";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { type PieceShape, wordsOf } from "./pieceWords";
import { markOf, useResultContext } from "./selection";

/** The width that a piece takes besides its words. */
export const LINE_CHROME = 62;
export const TILE_CHROME = 2;

interface Props {
  piece: ShownPiece;
  shape: PieceShape;
  pictureSize: number;
  /** Stands above the name, in place of where the piece goes. */
  lead?: ReactNode;
  /** Inside a card it has no ground of its own. */
  isBare?: boolean;
}

/** A piece's picture and name. A tap opens its sheet. */
export function Piece({ piece, shape, pictureSize, lead, isBare }: Props): ReactNode {
  const styles = useStyles();
  const { game, onSelect, marks } = useResultContext();
  const { place, name, isPrinted, extras } = wordsOf(piece, shape, game, useCatalogueWords());
  const { component, target, isMarked } = piece;
  const isTile = shape === "tile";
  const isNew = target !== undefined && marks.has(markOf(target));
  const align = isTile && styles.centered;
  const placeText =
    lead ??
    (place !== "" && (
      <AppText variant="tag" tone="primary" style={align}>
        {place}
      </AppText>
    ));

  return (
    <Tappable
      testID={target && `piece-${target.key}`}
      onPress={() => onSelect({ piece })}
      style={[
        isTile ? styles.tile : styles.line,
        !isBare && isMarked !== false && styles.card,
        isBare && styles.bare,
        isNew && styles.redrawn,
      ]}
    >
      {isTile && placeText}
      <Artwork path={component?.imageUrl} size={pictureSize} />
      <View style={isTile ? styles.tileWords : styles.lineWords}>
        {!isTile && placeText}
        <AppText
          variant={isTile ? (isPrinted ? "tag" : "caption") : isPrinted ? "label" : "small"}
          style={align}
        >
          {name}
        </AppText>
        {extras.length > 0 && (
          <AppText variant="caption" tone="quiet" style={align}>
            {extras.join("\n")}
          </AppText>
        )}
        {!component && <RemovedMark />}
      </View>
      {isMarked && <Badge icon="block" label="result.marked" />}
      {isNew && !isMarked && <Badge icon="refresh" label="redraw.mark" />}
    </Tappable>
  );
}

function RemovedMark(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" tone="error">
      {t("result.removed")}
    </AppText>
  );
}

function Badge({
  icon,
  label,
}: {
  icon: "block" | "refresh";
  label: "result.marked" | "redraw.mark";
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="img"
      aria-label={t(label)}
      style={[styles.badge, icon === "block" && styles.blocked]}
    >
      <Icon name={icon} tone="page" size={icon === "block" ? 22 : 14} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: 4,
    paddingHorizontal: 6,
    borderRadius: 14,
  },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: 5,
    paddingHorizontal: 1,
    borderRadius: 14,
  },
  card: { backgroundColor: colors.raised },
  bare: { flexGrow: 0, paddingVertical: 3 },
  redrawn: { boxShadow: `inset 0 0 0 2px ${colors.secondary}` },
  lineWords: { flex: 1 },
  tileWords: { alignSelf: "stretch" },
  centered: { textAlign: "center" },
  badge: {
    position: "absolute",
    top: 0,
    right: 0,
    padding: 2,
    borderRadius: 14,
    backgroundColor: colors.secondary,
  },
  blocked: { backgroundColor: colors.error },
}));
