import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { themedStyles } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Block, HeadedBlock } from "./Block";
import { GridRow } from "./GridRow";
import { NumberedKey, NumberedRows } from "./NumberedPieces";
import { PieceRow } from "./PieceRow";
import { PieceTile } from "./PieceTile";
import type { BlockProps, Piece } from "./resultReader";
import { SectionBlock } from "./SectionBlock";

const TRACKS = 6;
const TRACKS_ABREAST = 3;

export function ResearchBoard({ reader }: BlockProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const standard = reader.piecesOf("standardTech");
  const advanced = reader.piecesOf("advancedTech");
  const tracks = reader.placesOf("standardTech");
  const tileRow = (pieces: Piece[], start: number): ReactNode => (
    <GridRow>
      {pieces.slice(start, start + TRACKS_ABREAST).map((piece, index) => (
        <PieceTile key={index} piece={piece} />
      ))}
    </GridRow>
  );
  const labelRow = (labels: string[]): ReactNode => (
    <GridRow>
      {labels.map((label) => (
        <AppText key={label} variant="tag" tone="primary" style={styles.track}>
          {label}
        </AppText>
      ))}
    </GridRow>
  );

  return (
    <Block id="research" title={t("gaia.research")} notes={[t("gaia.researchHint")]}>
      {[0, TRACKS_ABREAST].map((start) => (
        <Fragment key={start}>
          {labelRow(tracks.slice(start, start + TRACKS_ABREAST))}
          {tileRow(advanced, start)}
          {tileRow(standard, start)}
        </Fragment>
      ))}
      {labelRow([t("gaia.lowerRow")])}
      {tileRow(standard, TRACKS)}
    </Block>
  );
}

export function RoundTrack({ reader, sectionKey }: BlockProps): ReactNode {
  const rows = [reader.piecesOf(sectionKey)];
  return (
    <HeadedBlock reader={reader} sectionKey={sectionKey}>
      <NumberedRows rows={rows} />
      <NumberedKey rows={rows} />
    </HeadedBlock>
  );
}

export function ScoringExtension(props: BlockProps): ReactNode {
  const { t } = useTranslation();
  const tech = props.reader.piecesOf("advancedTech")[TRACKS];
  return (
    <SectionBlock {...props}>
      {tech && <PieceRow piece={tech} place={t("gaia.extensionTech")} />}
    </SectionBlock>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexGrow: 1,
    paddingVertical: 6,
    borderRadius: 8,
    overflow: "hidden",
    textAlign: "center",
    backgroundColor: colors.page,
  },
  ship: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 8,
    borderRadius: 12,
    backgroundColor: colors.page,
  },
}));
