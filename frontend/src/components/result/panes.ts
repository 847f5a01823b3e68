import { TABLET_WIDTH } from "../../theme/theme";

/** Room for six research tracks abreast. */
const WIDE_LIST_WIDTH = 660;
const MAX_LIST_WIDTH = 960;
const MIN_PINNED_MAP_WIDTH = 420;
const MAP_SHARE = 0.62;

export interface Panes {
  /** Under the seats, beside them, or in a pane of its own beside the whole list. */
  map: "below" | "beside" | "pinned";
  mapWidth: number;
  listWidth: number;
  seatsWidth: number;
}

export function panesFor(width: number, hasMap: boolean): Panes {
  const listWidth = Math.min(width, MAX_LIST_WIDTH);
  if (!hasMap || width < TABLET_WIDTH) {
    return { map: "below", mapWidth: listWidth, listWidth, seatsWidth: listWidth };
  }
  if (width < WIDE_LIST_WIDTH + MIN_PINNED_MAP_WIDTH) {
    const mapWidth = Math.round(MAP_SHARE * listWidth);
    return { map: "beside", mapWidth, listWidth, seatsWidth: listWidth - mapWidth };
  }
  const rest = Math.min(Math.max(WIDE_LIST_WIDTH, Math.round(width / 2)), MAX_LIST_WIDTH);
  return { map: "pinned", mapWidth: width - rest, listWidth: rest, seatsWidth: rest };
}
