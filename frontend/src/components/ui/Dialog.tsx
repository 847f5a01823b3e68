import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../theme/theme";
import { AppText } from "./AppText";
import { Overlay, useOverlay } from "./Overlay";

interface Props {
  title: string;
  body: string;
  children: ReactNode;
}

/** Hangs from the top, so that neither the keyboard nor a notice under its buttons moves them. */
export function Dialog({ title, body, children }: Props): ReactNode {
  const styles = useStyles();
  const { close } = useOverlay();
  const paddingTop = useSafeAreaInsets().top + useWindowDimensions().height / 10;
  return (
    <Overlay label={title} onClose={close} style={styles.scrim}>
      <ScrollView
        contentContainerStyle={[styles.page, { paddingTop }]}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.dialog}>
          <AppText variant="title" level={2} style={styles.text}>
            {title}
          </AppText>
          <AppText variant="detail" tone="quiet" style={styles.text}>
            {body}
          </AppText>
          {children}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  page: { alignItems: "center", paddingBottom: 24 },
  dialog: {
    width: "88%",
    maxWidth: 360,
    gap: 12,
    paddingVertical: 24,
    paddingHorizontal: 20,
    borderRadius: 20,
    borderTopWidth: 3,
    borderTopColor: colors.fillStart,
    backgroundColor: colors.raised,
  },
  text: { textAlign: "center" },
}));
