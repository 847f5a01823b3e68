import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWords } from "../../i18n/words";
import { HEADER_HEIGHT, themedStyles, TOUCH_SIZE } from "../../theme/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { SCREEN_ONLY } from "./platformProps";

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  action?: ReactNode;
}

export function Header({ title, subtitle, onBack, action }: Props): ReactNode {
  const { t } = useWords();
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View
      role="banner"
      style={[styles.header, { paddingTop: top, minHeight: HEADER_HEIGHT + top }]}
    >
      <View style={styles.slot} {...SCREEN_ONLY}>
        {onBack && <IconButton icon="arrow-back" label={t("app.back")} onPress={onBack} />}
      </View>
      <View style={styles.titles}>
        <AppText variant="heading" level={1} style={styles.centered}>
          {title}
        </AppText>
        {subtitle && (
          <AppText role="status" variant="caption" tone="quiet" style={styles.centered}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.slot} {...SCREEN_ONLY}>
        {action}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 12,
    backgroundColor: colors.panel,
    boxShadow: `0 4px 20px ${colors.glow}`,
  },
  slot: { minWidth: TOUCH_SIZE },
  titles: { flex: 1, padding: 4 },
  centered: { textAlign: "center" },
}));
