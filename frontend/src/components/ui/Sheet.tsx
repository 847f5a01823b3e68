import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, READING_WIDTH, themedStyles } from "../../theme/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Tappable } from "./Tappable";

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** A panel at the bottom of the screen, which leaves the page behind it in view. */
export function Sheet({ title, subtitle, leading, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.scrim}>
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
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
            <IconButton icon="close" label={t("app.close")} onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        </View>
        <Tappable
          role="none"
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    backgroundColor: colors.scrim,
  },
  sheet: {
    zIndex: 1,
    width: "100%",
    maxWidth: READING_WIDTH,
    maxHeight: "85%",
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    borderTopWidth: 3,
    borderTopColor: colors.fillStart,
    backgroundColor: colors.raised,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: GUTTER,
    paddingRight: 8,
    paddingBottom: 8,
  },
  titles: { flex: 1 },
  body: { gap: 10, padding: GUTTER, paddingTop: 4 },
}));
