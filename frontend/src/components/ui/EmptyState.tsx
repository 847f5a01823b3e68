import type { ReactNode } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import { CENTERED, useTheme } from "../../theme/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { useAnnouncement } from "./useAnnouncement";

interface Props {
  /** Without an icon it shows a spinner. */
  icon?: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show, and offers the way on. */
export function EmptyState({ icon, title, hint, children }: Props): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
      <View role="status" style={styles.message}>
        {icon ? (
          <Icon name={icon} tone="primary" size={48} />
        ) : (
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        )}
        <AppText variant="title" level={2} style={styles.text}>
          {title}
        </AppText>
        {hint && (
          <AppText tone="quiet" style={styles.text}>
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { ...CENTERED, flexGrow: 1, justifyContent: "center", gap: 12, padding: 32 },
  message: { alignItems: "center", gap: 12, marginBottom: 12 },
  text: { alignSelf: "stretch", textAlign: "center" },
});
