import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../theme/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TextButton } from "./TextButton";
import { useAnnouncement } from "./useAnnouncement";

interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface Props {
  text: string;
  hint?: string;
  action?: NoticeAction;
}

/** Something that is wrong, announced as it appears, with the way to put it right. */
export function Notice({ text, hint, action }: Props): ReactNode {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View role="alert" style={styles.notice}>
      <Icon name="error-outline" tone="error" size={20} />
      <View style={styles.words}>
        <AppText variant="strong">{text}</AppText>
        {hint && (
          <AppText variant="detail" tone="quiet">
            {hint}
          </AppText>
        )}
        {action && <TextButton {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    gap: 8,
    padding: 12,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.error,
    backgroundColor: colors.raised,
  },
  words: { flex: 1, alignItems: "flex-start" },
  action: { marginLeft: -8, marginBottom: -10 },
}));
