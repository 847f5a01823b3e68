import { type Game, optionsInPlay, type SetupSettings } from "@randomizer/engine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useWords } from "../../i18n/words";
import { AppText } from "../../components/ui/AppText";
import { Icon } from "../../components/ui/Icon";
import { LabeledRow } from "../../components/ui/LabeledRow";
import { Segmented } from "../../components/ui/Segmented";
import { setOption } from "../../store/choices";
import { GUTTER, themedStyles } from "../../theme/theme";

interface Props {
  game: Game;
  settings: SetupSettings;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** The options that apply, folded under one row. */
export function OptionList({ game, settings, isOpen, onOpenChange }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const styles = useStyles();
  const options = optionsInPlay(game, settings);
  if (options.length === 0) return null;
  const chosen = options.filter(({ isDefault }) => !isDefault);
  return (
    <>
      <LabeledRow
        label={t("setup.options")}
        hint={
          isOpen
            ? ""
            : chosen
                .map(({ option, value }) => `${words.name(option)}: ${words.name(value)}`)
                .join(" · ")
        }
        aria-expanded={isOpen}
        onPress={() => onOpenChange(!isOpen)}
      >
        <Icon name={isOpen ? "expand-less" : "expand-more"} tone="quiet" />
      </LabeledRow>
      {isOpen && (
        <View style={styles.options}>
          {options.map(({ option, value }) => (
            <View key={option.id} style={styles.option}>
              <AppText variant="detail">{words.name(option)}</AppText>
              <Segmented
                label={words.name(option)}
                options={option.values}
                labelOf={words.name}
                selected={value}
                onSelect={({ id }) => setOption(game, option.id, id)}
              />
              {Boolean(value.detail) && (
                <AppText variant="caption" tone="quiet">
                  {words.detail(value)}
                </AppText>
              )}
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  options: {
    gap: 12,
    padding: GUTTER,
    paddingTop: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  option: { gap: 4 },
}));
