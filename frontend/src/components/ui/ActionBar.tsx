import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { CENTERED, GUTTER, themedStyles } from "../../theme/theme";

interface Props {
  /** Shown above the buttons, and scrolls if there are many. */
  notices?: ReactNode;
  children: ReactNode;
}

/** A screen's main actions, pinned in thumb reach. */
export function ActionBar({ notices, children }: Props): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.bar}>
      {Boolean(notices) && (
        <ScrollView
          tabIndex={0}
          style={{ maxHeight: height / 3 }}
          contentContainerStyle={styles.notices}
        >
          {notices}
        </ScrollView>
      )}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  notices: { ...CENTERED, gap: 8 },
  buttons: { ...CENTERED, flexDirection: "row", alignItems: "center", gap: 10 },
}));
