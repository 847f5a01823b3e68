import {
  excludableComponents,
  type Game,
  type SetupSettings,
  settingsFor,
} from "@randomizer/engine";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ExpansionList } from "../../components/setup/ExpansionList";
import { PlayerStepper } from "../../components/setup/PlayerStepper";
import { AppText } from "../../components/shared/AppText";
import { Card } from "../../components/shared/Card";
import { Icon } from "../../components/shared/Icon";
import { Row } from "../../components/shared/Row";
import { changeChoices, choicesOf, useUserStore } from "../../store/userStore";

interface Props {
  game: Game;
  settings: SetupSettings;
  areExpansionsOpen: boolean;
  onExpansionsOpenChange: (isOpen: boolean) => void;
  onEditExclusions: () => void;
  onUseSeed: () => void;
}

export const SetupControls = memo(function SetupControls({
  game,
  settings,
  ...screen
}: Props): ReactNode {
  const { t } = useTranslation();
  const disabledIds = useUserStore((state) => choicesOf(state, game.id).disabledExpansionIds);
  const inEffect = excludableComponents(game, settings).filter(({ id }) =>
    settings.excludedComponentIds.includes(id)
  );

  function setDisabled(disabledExpansionIds: string[]): void {
    changeChoices(game.id, (current) => {
      // The count stays where the smaller set of boxes has clamped it.
      const { playerCount } = settingsFor(game, { ...current, disabledExpansionIds });
      return { disabledExpansionIds, playerCount };
    });
  }

  return (
    <Card striped>
      <PlayerStepper
        game={game}
        settings={settings}
        onChange={(playerCount) => changeChoices(game.id, () => ({ playerCount }))}
      />
      <ExpansionList
        game={game}
        disabledIds={disabledIds}
        onChange={setDisabled}
        isOpen={screen.areExpansionsOpen}
        onOpenChange={screen.onExpansionsOpenChange}
      />
      <Row label={t("setup.exclusions")} onPress={screen.onEditExclusions}>
        <AppText
          testID="exclusion-count"
          variant="number"
          tone={inEffect.length > 0 ? "primary" : "quiet"}
        >
          {inEffect.length}
        </AppText>
        <Icon name="chevron-right" tone="quiet" />
      </Row>
      <Row label={t("seed.use")} onPress={screen.onUseSeed}>
        <Icon name="tag" tone="quiet" />
      </Row>
    </Card>
  );
});
