import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { disciplineColors } from "../../theme/boardColors";
import { themedStyles } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Artwork } from "../shared/Artwork";
import { HeadedBlock } from "./Block";
import { GridRow } from "./GridRow";
import { NumberedKey, NumberedRows } from "./NumberedPieces";
import { PieceRow } from "./PieceRow";
import { PieceTile } from "./PieceTile";
import type { BlockProps, Piece } from "./resultReader";

const DISCIPLINES = ["banking", "law", "engineering", "medicine"] as const;
const LAST_ROUND = 6;

/** Rows as wide as the four disciplines, with any short row on top. */
function inRows(pieces: Piece[]): Piece[][] {
  const rows: Piece[][] = [];
  for (let end = pieces.length; end > 0; end -= DISCIPLINES.length) {
    rows.unshift(pieces.slice(Math.max(0, end - DISCIPLINES.length), end));
  }
  return rows;
}

export function InnovationBoard({ reader, sectionKey }: BlockProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const innovations = inRows(reader.piecesOf(sectionKey));
  return (
    <HeadedBlock reader={reader} sectionKey={sectionKey}>
      <NumberedRows rows={innovations} />
      <GridRow>
        {DISCIPLINES.map((discipline) => (
          <View
            key={discipline}
            style={[styles.discipline, { borderColor: disciplineColors[discipline] }]}
          >
            <AppText variant="caption" style={styles.disciplineName}>
              {t(`innovation.discipline.${discipline}`)}
            </AppText>
          </View>
        ))}
      </GridRow>
      {inRows(reader.piecesOf("competency")).map((row, rowIndex) => (
        <GridRow key={rowIndex}>
          {row.map((piece, index) => (
            <PieceTile key={index} piece={piece} />
          ))}
        </GridRow>
      ))}
      <AppText variant="tag" tone="quiet" style={styles.keyTitle}>
        {t("innovation.key")}
      </AppText>
      <NumberedKey rows={innovations} />
    </HeadedBlock>
  );
}

/** A scoring tile's name is its two halves, joined by a slash. */
export function ScoringTiles({ reader, sectionKey }: BlockProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const places = reader.placesOf(sectionKey);
  return (
    <HeadedBlock reader={reader} sectionKey={sectionKey}>
      {reader.piecesOf(sectionKey).map(({ name, imageUrl }, index) => {
        const [left, right] = name.split(" / ");
        return (
          <View key={index} testID="piece" style={styles.scoring}>
            <Artwork path={imageUrl} />
            <View style={styles.words}>
              <AppText variant="tag" tone="primary">
                {places[index]}
              </AppText>
              <View style={styles.halves}>
                <AppText variant="strong" style={styles.half}>
                  {left}
                </AppText>
                <AppText variant="detail" style={[styles.half, styles.rightHalf]}>
                  {right}
                  {index + 1 === LAST_ROUND && (
                    <AppText
                      variant="caption"
                      tone="quiet"
                    >{`\n${t("innovation.covered")}`}</AppText>
                  )}
                </AppText>
              </View>
            </View>
          </View>
        );
      })}
    </HeadedBlock>
  );
}

export function SoloTerrains({ reader, sectionKey }: BlockProps): ReactNode {
  const styles = useStyles();
  const factions = reader.piecesOf("soloFaction");
  return (
    <HeadedBlock reader={reader} sectionKey={sectionKey}>
      {reader.piecesOf(sectionKey).map((terrain, index) => (
        <Fragment key={index}>
          <PieceRow piece={terrain} />
          <View style={styles.factions}>
            {factions.slice(2 * index, 2 * index + 2).map((faction, place) => (
              <PieceRow key={place} piece={faction} />
            ))}
          </View>
        </Fragment>
      ))}
    </HeadedBlock>
  );
}

const useStyles = themedStyles((colors) => ({
  discipline: { flexGrow: 1, paddingVertical: 4, borderBottomWidth: 4 },
  disciplineName: { marginHorizontal: -2, textAlign: "center" },
  keyTitle: { paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.hairline },
  scoring: { flexDirection: "row", alignItems: "center", gap: 10 },
  words: { flex: 1 },
  halves: { flexDirection: "row", flexWrap: "wrap", columnGap: 10, rowGap: 2 },
  half: { flexGrow: 1, flexBasis: 115 },
  rightHalf: { paddingLeft: 10, borderLeftWidth: 1, borderLeftColor: colors.outline },
  factions: {
    gap: 8,
    marginLeft: 20,
    paddingLeft: 12,
    borderLeftWidth: 2,
    borderLeftColor: colors.hairline,
  },
}));
