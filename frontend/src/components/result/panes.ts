import { TABLET_WIDTH } from "../../theme/theme";

/** The header, the pinned actions and the banner. */
const FRAME_HEIGHT = 184;
/** What shares the first screenful with a map: the summary and seats, and the map's own controls. */
const SEATS_HEIGHT = 215;
const MAP_TOOLS_HEIGHT = 48;
/** Room for six research tracks abreast. */
const WIDE_LIST_WIDTH = 660;
const MAX_LIST_WIDTH = 960;
const MIN_MAP_SIZE = 300;

export interface Panes {
  /** Under the seats, beside them, or in a pane of its own beside the whole list. */
  map: "below" | "beside" | "pinned";
  mapWidth: number;
  mapHeight: number;
  listWidth: number;
  seatsWidth: number;
  /** About how tall the seats and map are together. */
  leadEstimate: number;
}

export function panesFor(width: number, height: number, hasMap: boolean): Panes {
  const viewHeight = height - FRAME_HEIGHT;
  const listWidth = Math.min(width, MAX_LIST_WIDTH);
  const mapHeight = Math.max(viewHeight - SEATS_HEIGHT, Math.min(viewHeight, MIN_MAP_SIZE));
  const leadEstimate = SEATS_HEIGHT + (hasMap ? width : 0);
  const below: Panes = {
    map: "below",
    mapWidth: listWidth,
    mapHeight,
    listWidth,
    seatsWidth: listWidth,
    leadEstimate,
  };
  if (!hasMap || width < TABLET_WIDTH) return below;

  const wide = { ...below, mapHeight: viewHeight - MAP_TOOLS_HEIGHT, leadEstimate: SEATS_HEIGHT };
  if (width < WIDE_LIST_WIDTH + 1.4 * MIN_MAP_SIZE) {
    const mapWidth = Math.round(0.64 * listWidth);
    return { ...wide, map: "beside", mapWidth, seatsWidth: listWidth - mapWidth };
  }
  const mapWidth = Math.min(width - WIDE_LIST_WIDTH, Math.round(1.15 * viewHeight));
  const rest = Math.min(width - mapWidth, MAX_LIST_WIDTH);
  return { ...wide, map: "pinned", mapWidth, listWidth: rest, seatsWidth: rest };
}
