import type { ShownSection } from "@randomizer/engine";
import upperFirst from "lodash/upperFirst";
import type { ListRow } from "../list/GrowingList";
import { blockRows, type RowContext } from "./blockRows";
import { Heading } from "./Heading";
import { Notes } from "./Notes";

export function rowKeyOf({ id }: ShownSection): string {
  return `${id} 0`;
}

/** A section's heading, blocks and notes. A leading one says how to pick, right under its picks. */
export function sectionRows(
  section: ShownSection,
  context: RowContext,
  isLeading = false
): ListRow[] {
  const title = upperFirst(context.words.name(section.title));
  const blocks = section.blocks.map((block) => blockRows(block, context));
  const notes = [<Notes key="notes" notes={section.notes} isOpen={isLeading} />];
  blocks.splice(isLeading ? 1 : blocks.length, 0, notes);
  const heading = <Heading title={title} redraws={{ title, targets: section.targets }} />;
  return [heading, ...blocks.flat()].map((node, index) => ({
    key: `${section.id} ${index}`,
    node,
    isAnchor: index === 0,
  }));
}
