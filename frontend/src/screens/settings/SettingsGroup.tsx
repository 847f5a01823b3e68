import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/ui/AppText";
import { Card } from "../../components/ui/Card";
import { GUTTER } from "../../theme/theme";

export function SettingsGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card style={styles.group}>
      <AppText variant="heading" level={2}>
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 12, padding: GUTTER },
});
