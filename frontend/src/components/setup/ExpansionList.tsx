import type { Expansion, Game } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCatalogueWords } from "../../i18n/catalogueWords";
import { themedStyles } from "../../theme/theme";
import { toggled } from "../../utils/toggled";
import { Icon } from "../shared/Icon";
import { Row } from "../shared/Row";
import { SwitchRow } from "../shared/SwitchRow";
import { TextButton } from "../shared/TextButton";

const MAX_UNFOLDED = 5;

interface Props {
  game: Game;
  disabledIds: readonly string[];
  onChange: (disabledIds: string[]) => void;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** A switch for each box. A long list folds away, and has All and None. */
export function ExpansionList({
  game,
  disabledIds,
  onChange,
  isOpen,
  onOpenChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const styles = useStyles();
  const { expansions } = game;
  const isOn = ({ id }: Expansion): boolean => !disabledIds.includes(id);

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
        onToggle={() => onChange(toggled(disabledIds, expansion.id))}
      />
    );
  };
  if (expansions.length <= MAX_UNFOLDED) return expansions.map(switchFor);

  const turnAllOff = (): void => {
    onChange(expansions.map(({ id }) => id));
    onOpenChange(true);
  };
  const counts = { on: expansions.filter(isOn).length, total: expansions.length };
  return (
    <>
      <View style={styles.summary}>
        <View style={styles.fold}>
          <Row
            label={t("setup.expansions")}
            hint={t("setup.expansionsOn", counts)}
            leading={<Icon name={isOpen ? "expand-less" : "expand-more"} tone="quiet" />}
            aria-expanded={isOpen}
            onPress={() => onOpenChange(!isOpen)}
          />
        </View>
        <View style={styles.shortcuts}>
          <TextButton label={t("setup.all")} onPress={() => onChange([])} />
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
