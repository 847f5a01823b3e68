import type { Game } from "@randomizer/engine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../components/ui/AppText";
import { Icon } from "../../components/ui/Icon";
import { Tappable } from "../../components/ui/Tappable";
import { TextButton } from "../../components/ui/TextButton";
import { useWords } from "../../i18n/words";
import { setExcluded } from "../../store/choices";
import { themedStyles } from "../../theme/theme";

interface Props {
  game: Game;
  title: string;
  ids: readonly string[];
  /** Both count copies, as a shortage does. */
  total: number;
  left: number;
  isOpen: boolean;
  onToggle: () => void;
}

/** Folds a group and counts it. Open, it also excludes or includes all that it lists. */
export function GroupHeading({
  game,
  title,
  ids,
  total,
  left,
  isOpen,
  onToggle,
}: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const bulkButton = (label: string, areExcluded: boolean): ReactNode => (
    <TextButton
      label={label}
      aria-label={`${label}: ${title}`}
      onPress={() => setExcluded(game, ids, areExcluded)}
    />
  );
  return (
    <View style={styles.heading}>
      <Tappable testID="group" aria-expanded={isOpen} onPress={onToggle} style={styles.fold}>
        <Icon name={isOpen ? "expand-less" : "expand-more"} tone="quiet" />
        <View style={styles.words}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" tone={left < total ? "error" : "quiet"}>
            {t("exclusions.left", { left, total })}
          </AppText>
        </View>
      </Tappable>
      {isOpen && (
        <View style={styles.shortcuts}>
          {bulkButton(t("exclusions.excludeAll"), true)}
          {bulkButton(t("exclusions.includeAll"), false)}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginTop: 2,
    paddingRight: 6,
    backgroundColor: colors.inset,
  },
  fold: {
    flexGrow: 1,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 8,
    paddingLeft: 12,
  },
  // Its width must not follow the count, or the buttons could wrap under a finger.
  words: { flexShrink: 1, minWidth: 120 },
  shortcuts: { flexDirection: "row", flexWrap: "wrap", marginLeft: "auto" },
}));
