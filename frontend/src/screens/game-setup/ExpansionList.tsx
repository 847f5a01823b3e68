import {
  expansionsInPlay,
  type Expansion,
  type Game,
  playerRange,
  type SetupSettings,
} from "@randomizer/engine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useWords } from "../../i18n/words";
import { setExpansions } from "../../store/choices";
import { themedStyles } from "../../theme/theme";
import { Icon } from "../../components/ui/Icon";
import { LabeledRow } from "../../components/ui/LabeledRow";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { TextButton } from "../../components/ui/TextButton";

const MAX_UNFOLDED = 5;

interface Props {
  game: Game;
  settings: SetupSettings;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** A switch for each expansion. A long list folds away, and has All and None. */
export function ExpansionList({ game, settings, isOpen, onOpenChange }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const styles = useStyles();
  const { expansions } = game;
  const { enabledExpansionIds: enabledIds, playerCount } = settings;
  const { max, limitedBy } = playerRange(game, enabledIds);
  const onChange = (ids: string[], areOn: boolean): void => setExpansions(game, ids, areOn);
  const isOn = ({ id }: Expansion): boolean => enabledIds.includes(id);

  const switchFor = (expansion: Expansion): ReactNode => {
    const missing = expansions.find(
      (other) => other.id === expansion.requiresExpansionId && !isOn(other)
    );
    const hints = [
      words.detail(expansion),
      missing && t("setup.expansionNeeds", { expansion: words.name(missing) }),
      // Under its own switch, the line moves nothing that the finger is on.
      limitedBy === expansion &&
        playerCount === max &&
        t("setup.playersLimited", { max, expansion: words.name(expansion) }),
    ];
    return (
      <SwitchRow
        key={expansion.id}
        label={words.name(expansion)}
        hint={hints.filter(Boolean).join("\n")}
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
