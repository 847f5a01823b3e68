import type { ReactNode } from "react";
import { View } from "react-native";
import { useWords } from "../../i18n/words";
import { themedStyles } from "../../theme/theme";
import { AppText } from "./AppText";
import { Dialog } from "./Dialog";
import { useOverlay } from "./Overlay";
import { Pill } from "./Pill";

interface Props {
  title: string;
  body: string;
  /** What confirming would change. */
  changes?: readonly string[];
  confirmLabel: string;
  onConfirm: () => void;
}

export function ConfirmDialog({
  changes = [],
  confirmLabel,
  onConfirm,
  ...dialog
}: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const { close } = useOverlay();
  const confirm = (): void => {
    close();
    onConfirm();
  };
  return (
    <Dialog {...dialog}>
      {changes.length > 0 && (
        <View role="list" style={styles.changes}>
          {changes.map((change) => (
            <AppText key={change} role="listitem" variant="label">
              {change}
            </AppText>
          ))}
        </View>
      )}
      <Pill main label={confirmLabel} onPress={confirm} />
      <Pill label={t("app.cancel")} onPress={close} />
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  changes: { gap: 8, padding: 12, borderRadius: 12, backgroundColor: colors.inset },
}));
