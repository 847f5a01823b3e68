import isEqual from "lodash/isEqual";
import { memo, type ReactNode, useEffect, useRef } from "react";
import { ScrollView, type ScrollViewInstance, View, type ViewInstance } from "react-native";
import { useWords } from "../../i18n/words";
import { GUTTER, themedStyles } from "../../theme/theme";
import { useListView } from "../list/listView";
import { AppText } from "../ui/AppText";
import { SCREEN_ONLY } from "../ui/platformProps";
import { Tappable } from "../ui/Tappable";

export interface Chip {
  rowKey: string;
  title: string;
}

interface Props {
  chips: readonly Chip[];
  onJump: (rowKey: string) => void;
}

// Every draw brings new chips with the same words, so they are compared by value.
export const JumpChips = memo(function JumpChips({ chips, onJump }: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const currentKey = useListView(
    (view) => chips.slice(1).find(({ rowKey }) => rowKey === view.currentKey)?.rowKey
  );
  const bar = useRef<ScrollViewInstance>(null);
  const strip = useRef<ViewInstance>(null);
  const current = useRef<ViewInstance>(null);

  // A marked chip is no use out of sight.
  useEffect(() => {
    if (!current.current || !strip.current) return;
    const frame = bar.current?.getNativeScrollRef()?.getBoundingClientRect();
    const { left, right } = current.current.getBoundingClientRect();
    if (!frame || (left >= frame.left && right <= frame.right)) return;
    bar.current?.scrollTo({ x: left - strip.current.getBoundingClientRect().left - 3 * GUTTER });
  }, [currentKey]);

  return (
    <View role="navigation" aria-label={t("result.jumpTo")} style={styles.bar} {...SCREEN_ONLY}>
      <ScrollView ref={bar} horizontal showsHorizontalScrollIndicator={false}>
        <View ref={strip} style={styles.chips}>
          {chips.map(({ rowKey, title }) => (
            <Tappable
              key={rowKey}
              ref={rowKey === (currentKey ?? chips[0]?.rowKey) ? current : undefined}
              aria-current={rowKey === currentKey}
              onPress={() => onJump(rowKey)}
              style={styles.target}
            >
              <AppText variant="tag" style={[styles.chip, rowKey === currentKey && styles.current]}>
                {title}
              </AppText>
            </Tappable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}, isEqual);

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.page },
  chips: { flexDirection: "row", gap: 6, paddingHorizontal: GUTTER },
  target: { justifyContent: "center" },
  chip: {
    paddingVertical: 6,
    paddingHorizontal: 12,
    overflow: "hidden",
    borderRadius: 15,
    borderWidth: 1,
    borderColor: colors.outline,
    textAlign: "center",
  },
  current: { color: colors.page, borderColor: colors.primary, backgroundColor: colors.primary },
}));
