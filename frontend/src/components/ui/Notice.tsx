import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { themedStyles } from "../../theme/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { TextButton } from "./TextButton";
import { useAnnouncement } from "./useAnnouncement";

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  text: string;
  hint?: string;
  action?: Action;
  /** Worth knowing, where otherwise something is wrong. */
  isMild?: boolean;
  onDismiss?: () => void;
}

/** A word on the present state, announced as it appears, with the way to put it right. */
export function Notice({ text, hint, action, isMild, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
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
}));
