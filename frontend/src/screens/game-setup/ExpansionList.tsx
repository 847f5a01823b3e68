import { expansionsInPlay, type Expansion, type Game } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCatalogueWords } from "../../i18n/words";
import { themedStyles } from "../../theme/theme";
import { Icon } from "../../components/ui/Icon";
import { LabeledRow } from "../../components/ui/LabeledRow";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { TextButton } from "../../components/ui/TextButton";

const MAX_UNFOLDED = 5;

interface Props {
  game: Game;
  enabledIds: readonly string[];
  onChange: (ids: string[], areOn: boolean) => void;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** A switch for each box. A long list folds away, and has All and None. */
export function ExpansionList({
  game,
  enabledIds,
  onChange,
  isOpen,
  onOpenChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const styles = useStyles();
  const { expansions } = game;
  const isOn = ({ id }: Expansion): boolean => enabledIds.includes(id);

  const switchFor = (expansion: Expansion): ReactNode => {
    const missing = expansions.find(
      (other) => other.id === expansion.requiresExpansionId && !isOn(other)
    );
    return (
      <SwitchRow
        key={expansion.id}
        label={words.name(expansion)}
        hint={missing && t("setup.expansionNeeds", { expansion: words.name(missing) })}
        isOn={isOn(expansion)}
        isIdle={missing !== undefined}
        onToggle={() => onChange([expansion.id], !isOn(expansion))}
      />
    );
  };
  if (expansions.length <= MAX_UNFOLDED) return expansions.map(switchFor);

  const allIds = expansions.map(({ id }) => id);
  const turnAllOff = (): void => {
    onChange(allIds, false);
    onOpenChange(true);
  };
  const counts = { on: expansionsInPlay(game, enabledIds).length, total: expansions.length };
  return (
    <>
      <View style={styles.summary}>
        <View style={styles.fold}>
          <LabeledRow
            label={t("setup.expansions")}
            hint={t("setup.expansionsOn", counts)}
            leading={<Icon name={isOpen ? "expand-less" : "expand-more"} tone="quiet" />}
            aria-expanded={isOpen}
            onPress={() => onOpenChange(!isOpen)}
          />
        </View>
        <View style={styles.shortcuts}>
          <TextButton label={t("setup.all")} onPress={() => onChange(allIds, true)} />
          <TextButton label={t("setup.none")} onPress={turnAllOff} />
        </View>
      </View>
      {isOpen && expansions.map(switchFor)}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  shortcuts: { flexDirection: "row", paddingHorizontal: 8 },
  fold: { flexGrow: 1 },
}));
