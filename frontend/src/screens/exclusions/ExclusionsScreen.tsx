import { exclusionGroups, explainShortages, type Game } from "@randomizer/engine";
import upperFirst from "lodash/upperFirst";
import { type ReactNode, useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionBar } from "../../components/ui/ActionBar";
import { AppText } from "../../components/ui/AppText";
import { EmptyState } from "../../components/ui/EmptyState";
import { Pill } from "../../components/ui/Pill";
import { SearchField } from "../../components/ui/SearchField";
import { Shortages } from "../../shell/Shortages";
import { type ListHandle, type ListRow, WindowedList } from "../../components/list/WindowedList";
import { useCatalogueWords } from "../../i18n/words";
import type { ScreenProps } from "../../navigation/routes";
import { Screen } from "../../shell/Screen";
import { UndoButton } from "../../shell/UndoButton";
import { WithGame } from "../../shell/WithGame";
import { setExcluded, useSettings } from "../../store/choices";
import { CENTERED, GUTTER } from "../../theme/theme";
import { matcherFor } from "../../utils/search";
import { ExclusionRow } from "./ExclusionRow";
import { GroupHeading } from "./GroupHeading";

/** A list no longer than this starts with its groups open. */
const MAX_UNFOLDED = 24;

export function ExclusionsScreen({ route }: ScreenProps<"Exclusions">): ReactNode {
  const { gameId, group } = route.params;
  return (
    <WithGame gameId={gameId}>{(game) => <Exclusions game={game} firstGroup={group} />}</WithGame>
  );
}

function Exclusions({ game, firstGroup }: { game: Game; firstGroup?: string }): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const settings = useSettings(game);
  const list = useRef<ListHandle>(null);
  const [query, setQuery] = useState("");
  const [toggled, setToggled] = useState<Record<string, boolean>>({});
  useLayoutEffect(() => {
    if (firstGroup) list.current?.jumpTo(firstGroup);
  }, [firstGroup]);

  const all = exclusionGroups(game, settings);
  const matches = matcherFor(query);
  const groups = all
    .map(({ type, pieces }) => ({
      type,
      pieces: pieces.filter(({ component: { name, nameKo, detail, detailKo } }) =>
        matches([name, nameKo, detail, detailKo])
      ),
    }))
    .filter(({ pieces }) => pieces.length > 0);
  const listedIds = groups.flatMap(({ pieces }) => pieces.map(({ component }) => component.id));
  const startsOpen = query.trim() !== "" || groups.length === 1 || listedIds.length <= MAX_UNFOLDED;
  const excluded = new Set(settings.excludedComponentIds);
  const shortages = explainShortages(game, settings);

  const rows = groups.flatMap(({ type, pieces }): ListRow[] => {
    const isOpen = toggled[type] ?? (startsOpen || type === firstGroup);
    const heading = (): ReactNode => (
      <GroupHeading
        game={game}
        title={upperFirst(words.term(game, type))}
        pieces={pieces}
        excluded={excluded}
        isOpen={isOpen}
        onToggle={() => setToggled({ ...toggled, [type]: !isOpen })}
      />
    );
    return [
      { key: type, estimate: 56, render: heading },
      ...(isOpen ? pieces : []).map(({ component, copies, alsoFor }) => ({
        key: `${type} ${component.id}`,
        estimate: 62,
        render: () => (
          <ExclusionRow
            game={game}
            piece={component}
            copies={copies}
            alsoFor={alsoFor[0]}
            isExcluded={excluded.has(component.id)}
          />
        ),
      })),
    ];
  });

  function search(text: string): void {
    setQuery(text);
    setToggled({});
    list.current?.jumpTo("hint");
  }

  const hint = (): ReactNode => (
    <AppText variant="detail" tone="quiet" style={styles.hint}>
      {t("exclusions.hint")}
    </AppText>
  );
  return (
    <Screen title={t("setup.exclusions")}>
      {all.length > 0 && (
        <SearchField label={t("exclusions.search")} query={query} onChange={search} />
      )}
      {rows.length > 0 ? (
        <WindowedList
          ref={list}
          head={[{ key: "hint", estimate: 36, render: hint }]}
          rows={rows}
          contentStyle={CENTERED}
        />
      ) : (
        <EmptyState
          icon={all.length > 0 ? "search-off" : "inventory-2"}
          title={t(all.length > 0 ? "exclusions.noMatch" : "exclusions.empty")}
        />
      )}
      <ActionBar notices={shortages.length > 0 && <Shortages game={game} shortages={shortages} />}>
        <UndoButton gameId={game.id} only="exclusions" />
        <Pill
          label={t("exclusions.reset")}
          disabled={!listedIds.some((id) => excluded.has(id))}
          onPress={() => setExcluded(game, listedIds, false)}
          style={styles.fill}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: { paddingVertical: 8, paddingHorizontal: GUTTER },
});
