import type { Excludable, Game } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/ui/AppText";
import { Icon } from "../../components/ui/Icon";
import { Tappable } from "../../components/ui/Tappable";
import { TextButton } from "../../components/ui/TextButton";
import { setExcluded } from "../../store/choices";
import { themedStyles } from "../../theme/theme";

interface Props {
  game: Game;
  title: string;
  pieces: readonly Excludable[];
  excluded: ReadonlySet<string>;
  isOpen: boolean;
  onToggle: () => void;
}

/** Folds a group and counts it. Open, it also checks or clears all that it lists. */
export function GroupHeading({
  game,
  title,
  pieces,
  excluded,
  isOpen,
  onToggle,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = (some: readonly Excludable[]): number =>
    some.reduce((sum, { copies }) => sum + copies, 0);
  const [total, left] = [
    count(pieces),
    count(pieces.filter(({ component }) => !excluded.has(component.id))),
  ];
  const setAll = (areExcluded: boolean): void =>
    setExcluded(
      game,
      pieces.map(({ component }) => component.id),
      areExcluded
    );

  return (
    <View style={styles.heading}>
      <Tappable testID="group" aria-expanded={isOpen} onPress={onToggle} style={styles.fold}>
        <Icon name={isOpen ? "expand-less" : "expand-more"} tone="quiet" />
        <View style={styles.words}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" tone={left < total ? "primary" : "quiet"}>
            {t("exclusions.left", { left, total })}
          </AppText>
        </View>
      </Tappable>
      {isOpen && (
        <View style={styles.shortcuts}>
          <TextButton
            label={t("setup.all")}
            aria-label={t("exclusions.all", { title })}
            onPress={() => setAll(true)}
          />
          <TextButton
            label={t("setup.none")}
            aria-label={t("exclusions.none", { title })}
            onPress={() => setAll(false)}
          />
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
  words: { flexShrink: 1 },
  shortcuts: { flexDirection: "row", marginLeft: "auto" },
}));
