import { chunked, groupedBy, itemAt, unique } from "../lists";
import type { Label } from "../model/primitives";
import type { Block } from "../model/view";
import { componentsById, type Piles } from "./piles";
import type { BlockBody, Grid, GridLine, ShownBlock, ShownComponent } from "./shown";

type Shaped<Shape extends Block["shape"]> = Extract<Block, { shape: Shape }>;

/** Takes a block's components off the piles. Undefined if there are none. */
export function takeBlock(block: Block, piles: Piles, sectionTitle: Label): ShownBlock | undefined {
  const take = (): ShownComponent[][] =>
    block.take.map(({ key, count }) => piles.take(key, count)).filter(({ length }) => length > 0);
  const taken = take();
  if (taken.length === 0) return undefined;

  const base = componentsById(piles.game).get(block.on ?? "");
  const title = block.name ? block : base;
  const pileOf = ({ key }: ShownComponent): Label | undefined => {
    const pile = piles.titleOf(key);
    return pile.name === (title ?? sectionTitle).name ? undefined : pile;
  };

  function body(): BlockBody {
    switch (block.shape) {
      case "list": {
        const { upward = false } = block;
        const named = taken
          .flat()
          .map((one) => ({ ...one, pile: one.place ? undefined : pileOf(one) }));
        return { shape: "list", components: upward ? named.reverse() : named, isOneColumn: upward };
      }
      case "grid":
        return gridOf(block, taken, pileOf);
      case "marks":
        return marksOf(block, taken.flat(), piles);
      case "sets": {
        const sets = [];
        // The first key sets the number of sets, so another's surplus is left for a later block.
        const hasMore = (): boolean => piles.has(itemAt(block.take, 0).key);
        for (let set = taken; set.length > 0; set = hasMore() ? take() : []) sets.push(set.flat());
        return { shape: "sets", sets };
      }
    }
  }
  return { ...body(), title, imageUrl: base?.imageUrl };
}

function gridOf(
  { columns, shortRowOnTop }: Shaped<"grid">,
  taken: ShownComponent[][],
  pileOf: (component: ShownComponent) => Label | undefined
): Grid {
  const labels = typeof columns === "number" ? undefined : columns;
  const columnCount = labels?.length ?? Number(columns);
  const linesOf = (hand: ShownComponent[]): GridLine[] => {
    const short = shortRowOnTop ? hand.length % columnCount : 0;
    const first = itemAt(hand, 0);
    const top = { components: hand.slice(0, short), span: Math.floor(columnCount / short) };
    const full = chunked(hand.slice(short), columnCount).map((line) => ({
      components: line,
      span: 1,
    }));
    return (short > 0 ? [top, ...full] : full).map((line, index) => ({
      ...line,
      seat: first.seat,
      pile: index === 0 ? pileOf(first) : undefined,
    }));
  };
  const hands = taken.flatMap((components) => groupedBy(components, ({ seat }) => seat));
  return { shape: "grid", columnCount, labels, lines: hands.flatMap(linesOf) };
}

function marksOf({ along }: Shaped<"marks">, drawn: ShownComponent[], { game }: Piles): Grid {
  const { key } = itemAt(drawn, 0);
  const types = unique(drawn.map(({ component }) => component?.type));
  const others = game.components
    .filter(({ id, type }) => types.includes(type) && !drawn.some((one) => one.id === id))
    .map((component) => ({ id: component.id, key, component, isMarked: false }));
  const rankOf = ({ component }: ShownComponent): number => Number(component?.attrs[along] ?? 0);
  const components = [...drawn.map((one) => ({ ...one, isMarked: true })), ...others];
  components.sort((a, b) => rankOf(a) - rankOf(b));
  return { shape: "marks", columnCount: components.length, lines: [{ components, span: 1 }] };
}
