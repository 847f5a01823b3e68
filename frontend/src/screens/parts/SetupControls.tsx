import { excludableComponents, type Game, settingsFor } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ExpansionList } from "../../components/setup/ExpansionList";
import { PlayerStepper } from "../../components/setup/PlayerStepper";
import { AppText } from "../../components/shared/AppText";
import { Card } from "../../components/shared/Card";
import { Icon } from "../../components/shared/Icon";
import { Row } from "../../components/shared/Row";
import { changeChoices, choicesOf, useUserStore } from "../../store/userStore";
import { useSettings, useSettingsBeforeExclusions } from "./useSettings";

interface Props {
  game: Game;
  areExpansionsOpen: boolean;
  onExpansionsOpenChange: (isOpen: boolean) => void;
  onEditExclusions: () => void;
  onUseSeed: () => void;
}

export function SetupControls({ game, ...screen }: Props): ReactNode {
  const { t } = useTranslation();
  const settings = useSettingsBeforeExclusions(game);
  const disabledIds = useUserStore((state) => choicesOf(state, game.id).disabledExpansionIds);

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
        <ExclusionsInEffect game={game} />
        <Icon name="chevron-right" tone="quiet" />
      </Row>
      <Row label={t("seed.use")} onPress={screen.onUseSeed}>
        <Icon name="tag" tone="quiet" />
      </Row>
    </Card>
  );
}

function ExclusionsInEffect({ game }: { game: Game }): ReactNode {
  const settings = useSettings(game);
  const { length } = excludableComponents(game, settings).filter(({ id }) =>
    settings.excludedComponentIds.includes(id)
  );
  return (
    <AppText testID="exclusion-count" variant="number" tone={length > 0 ? "primary" : "quiet"}>
      {length}
    </AppText>
  );
}
