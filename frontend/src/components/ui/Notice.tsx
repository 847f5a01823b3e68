import type { ReactNode } from "react";
import { View } from "react-native";
import { useWords } from "../../i18n/words";
import { themedStyles } from "../../theme/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { TextButton } from "./TextButton";
import { useAnnouncement } from "./useAnnouncement";

export interface Action {
  label: string;
  busy?: boolean;
  onPress: () => void;
}

interface Props {
  text: string;
  hint?: string;
  action?: Action;
  /** Nothing has failed, so it is neither red nor an alert. */
  isMild?: boolean;
  onDismiss?: () => void;
  /** Buttons that go on a line of their own. */
  children?: ReactNode;
}

/** A message that stays until its cause has gone. Screen readers announce it as it appears. */
export function Notice({ text, hint, action, isMild, onDismiss, children }: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View role={isMild ? "status" : "alert"} style={[styles.notice, isMild && styles.mild]}>
      <View style={[styles.words, text.includes("\n") && styles.lines]}>
        <AppText variant="label">{text}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" tone="quiet">
            {hint}
          </AppText>
        )}
      </View>
      {action && <TextButton {...action} />}
      {onDismiss && (
        <IconButton icon="close" tone="quiet" label={t("app.dismiss")} onPress={onDismiss} />
      )}
      {Boolean(children) && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingHorizontal: 4,
    borderRadius: 12,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.error,
    backgroundColor: colors.raised,
  },
  lines: { flexBasis: "100%" },
  mild: { borderColor: colors.secondary },
  words: { flexGrow: 1, flexBasis: 180, gap: 2, padding: 8 },
  buttons: {
    flexBasis: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 4,
    marginTop: -6,
  },
}));
