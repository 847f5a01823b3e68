import { idsOf } from "../../lists";
import type { PlanInput } from "../../model/plan";
import type { Hand, Setup } from "../../model/setup";

/** Under free choice, the pool is every faction on a board that the Automa has not taken. */
export function freeFactions({ pools, options }: PlanInput, { sections }: Setup): Hand[] {
  if (options.get("factions") !== "chosen") return [];
  const automaId = sections.find(({ key }) => key === "automa")?.componentIds[0];
  const automaBoard = pools("faction").find(({ id }) => id === automaId)?.attrs.board;
  const free = pools("faction").filter(({ attrs }) => attrs.board !== automaBoard);
  return [{ key: "factionPool", type: "faction", componentIds: idsOf(free) }];
}
