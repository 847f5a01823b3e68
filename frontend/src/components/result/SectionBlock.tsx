import type { ReactNode } from "react";
import { HeadedBlock } from "./Block";
import { PieceRow } from "./PieceRow";
import type { BlockProps } from "./resultReader";

/** The standard view of a section: its pieces in order, each with its place. */
export function SectionBlock({
  reader,
  sectionKey,
  children,
}: BlockProps & { children?: ReactNode }): ReactNode {
  const places = reader.placesOf(sectionKey);
  return (
    <HeadedBlock reader={reader} sectionKey={sectionKey}>
      {reader.piecesOf(sectionKey).map((piece, index) => (
        <PieceRow key={index} piece={piece} place={places[index]} />
      ))}
      {children}
    </HeadedBlock>
  );
}
