import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HEADER_HEIGHT, themedStyles, TOUCH_SIZE } from "../../theme/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface Props {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
  /** A page has one banner, so a dialog's header takes no role. */
  role?: "banner";
}

export function Header({ title, onBack, action, role }: Props): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View role={role} style={[styles.header, { paddingTop: top, minHeight: HEADER_HEIGHT + top }]}>
      <View style={styles.slot}>
        {onBack && <IconButton icon="arrow-back" label={t("app.back")} onPress={onBack} />}
      </View>
      <AppText variant="heading" level={1} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.slot}>{action}</View>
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
  title: { flex: 1, padding: 4, textAlign: "center" },
}));
