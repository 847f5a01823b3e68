import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { themedStyles } from "../../theme/theme";
import { AppText } from "./AppText";
import { Overlay } from "./Overlay";

interface Props {
  title: string;
  body: string;
  onClose: () => void;
  onShow?: () => void;
  children: ReactNode;
}

export function Dialog({ title, body, onClose, onShow, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onClose} onShow={onShow}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.center} keyboardShouldPersistTaps="handled">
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
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  center: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingVertical: 48 },
  dialog: {
    width: "86%",
    maxWidth: 360,
    gap: 12,
    padding: 24,
    borderRadius: 20,
    borderTopWidth: 3,
    borderTopColor: colors.fillStart,
    backgroundColor: colors.raised,
  },
  text: { textAlign: "center" },
}));
