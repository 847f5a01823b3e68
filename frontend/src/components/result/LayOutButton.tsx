import type { ReactNode } from "react";
import { View } from "react-native";
import { useWords } from "../../i18n/words";
import { themedStyles } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";

export function LayOutButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Icon name="grid-view" tone="primary" size={18} />
        <AppText variant="label" tone="primary">
          {t("walk.open")}
        </AppText>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: "center", paddingHorizontal: 8 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: 14,
    borderRadius: 999,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.raised,
  },
}));
