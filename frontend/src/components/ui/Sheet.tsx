import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWords } from "../../i18n/words";
import { ACTION_BAR_HEIGHT, GUTTER, READING_WIDTH, themedStyles } from "../../theme/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Overlay, useOverlay } from "./Overlay";
import { Tappable } from "./Tappable";

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Takes all the height, so that its top stays put while what it lists changes. */
  isTall?: boolean;
  children?: ReactNode;
}

/** A panel that floats above the action bar, so that a slow second tap cannot land on that. */
export function Sheet({ title, subtitle, leading, isTall, children }: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const { close } = useOverlay();
  const marginTop = useSafeAreaInsets().top + GUTTER;
  return (
    <Overlay label={title} onClose={close} style={styles.scrim}>
      <View style={[styles.sheet, { marginTop }, isTall && styles.tall]}>
        <View style={styles.header}>
          {leading}
          <View style={styles.titles}>
            <AppText variant="heading" level={2}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="detail" tone="quiet">
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton icon="close" label={t("app.close")} onPress={close} />
        </View>
        {children}
      </View>
      <Tappable
        aria-hidden
        feedback="none"
        tabIndex={-1}
        onPress={close}
        style={StyleSheet.absoluteFill}
      />
    </Overlay>
  );
}

/** For a sheet of text and buttons. One that lists things takes a `GrowingList` instead. */
export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: 8,
    backgroundColor: colors.scrim,
  },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: "100%",
    maxWidth: READING_WIDTH,
    marginBottom: ACTION_BAR_HEIGHT,
    overflow: "hidden",
    borderRadius: 20,
    borderTopWidth: 3,
    borderTopColor: colors.fillStart,
    backgroundColor: colors.raised,
  },
  tall: { flexGrow: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: GUTTER,
    paddingTop: 12,
    paddingRight: 8,
    paddingBottom: 8,
  },
  titles: { flex: 1 },
  body: { gap: 10, padding: GUTTER, paddingTop: 4 },
}));
