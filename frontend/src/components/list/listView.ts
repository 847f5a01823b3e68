import { createContext, useContext } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

/** What the reader can see of a list. */
export interface ListView {
  /** 0 until the list has been laid out. */
  height: number;
  /** The anchor that the reader has reached. */
  currentKey?: string;
  /** The first anchor that lies below the view. */
  belowKey?: string;
}

export function createListView(): StoreApi<ListView> {
  return createStore<ListView>(() => ({ height: 0 }));
}

export const ListViewContext = createContext(createListView());

/** Renders again only when what it selects changes, and not with every scroll. */
export function useListView<T>(select: (view: ListView) => T): T {
  return useStore(useContext(ListViewContext), select);
}
