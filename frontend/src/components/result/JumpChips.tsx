import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { GUTTER, themedStyles } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { Tappable } from "../ui/Tappable";

interface Chip {
  rowKey: string;
  title: string;
}

type OnJump = (rowKey: string) => void;

export function JumpChips({
  chips,
  onJump,
}: {
  chips: readonly Chip[];
  onJump: OnJump;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="navigation" aria-label={t("result.jumpTo")} style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {chips.map((chip) => (
          <JumpChip key={chip.rowKey} {...chip} onJump={onJump} />
        ))}
      </ScrollView>
    </View>
  );
}

function JumpChip({ rowKey, title, onJump }: Chip & { onJump: OnJump }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable onPress={() => onJump(rowKey)} style={styles.target}>
      <AppText variant="tag" style={styles.chip}>
        {title}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.page },
  chips: { gap: 6, paddingHorizontal: GUTTER },
  target: { justifyContent: "center" },
  chip: {
    paddingVertical: 6,
    paddingHorizontal: 12,
    borderRadius: 15,
    borderWidth: 1,
    borderColor: colors.outline,
    textAlign: "center",
  },
}));
