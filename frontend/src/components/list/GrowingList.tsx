import { Fragment, type ReactNode, type Ref, useImperativeHandle } from "react";
import { Platform, ScrollView, type StyleProp, View, type ViewStyle } from "react-native";
import { ListViewContext } from "./listView";
import { type ListHandle, type ListRow, useGrowth } from "./useGrowth";

export type { ListHandle, ListRow };

interface Props {
  rows: readonly ListRow[];
  /** How many to mount at first. More follow before the first paint if these leave a gap. */
  firstCount: number;
  contentStyle?: StyleProp<ViewStyle>;
  /** Lies over the list, and may read `useListView`. */
  floating?: ReactNode;
  ref?: Ref<ListHandle>;
}

/**
 * A ScrollView that mounts its rows as the reader comes near them, and keeps them. Nothing above
 * the view is ever estimated, so it never has to correct a scroll, which would stop a fling.
 */
export function GrowingList({ rows, firstCount, contentStyle, floating, ref }: Props): ReactNode {
  const { count, minHeight, view, handle, scrollProps, refOf, startRef, endRef } = useGrowth(
    rows,
    firstCount
  );
  useImperativeHandle(ref, () => handle);
  const mounted = rows.slice(0, count);
  const stickyIndex = mounted.findIndex(({ isSticky }) => isSticky);

  return (
    <ListViewContext value={view}>
      <ScrollView
        testID="list"
        tabIndex={0}
        contentContainerStyle={[contentStyle, { minHeight }]}
        stickyHeaderIndices={stickyIndex < 0 ? undefined : [stickyIndex + 1]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
        scrollEventThrottle={32}
        {...scrollProps}
      >
        {[
          <View key="start" ref={startRef} collapsable={false} />,
          ...mounted.map(({ key, node, isAnchor, isSticky }) =>
            isAnchor || isSticky ? (
              <View key={key} ref={refOf(key)} collapsable={false}>
                {node}
              </View>
            ) : (
              <Fragment key={key}>{node}</Fragment>
            )
          ),
          <View
            key="end"
            ref={endRef}
            collapsable={false}
            testID={count < rows.length ? "rows-below" : undefined}
          />,
        ]}
      </ScrollView>
      {floating}
    </ListViewContext>
  );
}
