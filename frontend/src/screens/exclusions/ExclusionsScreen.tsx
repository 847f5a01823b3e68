import { type Excludable, exclusionGroups, explainShortages, type Game } from "@randomizer/engine";
import upperFirst from "lodash/upperFirst";
import { type ReactNode, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { GrowingList, type ListHandle, type ListRow } from "../../components/list/GrowingList";
import { AppText } from "../../components/ui/AppText";
import { EmptyState } from "../../components/ui/EmptyState";
import { Pill } from "../../components/ui/Pill";
import { SearchField } from "../../components/ui/SearchField";
import { useWords } from "../../i18n/words";
import type { ScreenProps } from "../../navigation/routes";
import { Footer } from "../../shell/Footer";
import { Screen } from "../../shell/Screen";
import { Shortages } from "../../shell/Shortages";
import { UndoButton } from "../../shell/UndoButton";
import { WithGame } from "../../shell/WithGame";
import { setExcluded, useSettings } from "../../store/choices";
import { CENTERED, GUTTER } from "../../theme/theme";
import { searchComponents } from "../../utils/search";
import { ExclusionRow } from "./ExclusionRow";
import { GroupHeading } from "./GroupHeading";

/** A list no longer than this starts with its groups open. */
const MAX_UNFOLDED = 24;
const LIST_TOP = "hint";

/**
 * A group lists what is excluded first, and when folded only that. This is decided when the screen
 * opens or the group is folded or unfolded, so that a check moves no row.
 */
interface GroupState {
  isOpen?: boolean;
  firstIds: readonly string[];
}

export function ExclusionsScreen({ route }: ScreenProps<"Exclusions">): ReactNode {
  const { gameId, group } = route.params;
  return (
    <WithGame gameId={gameId}>{(game) => <Exclusions game={game} firstGroup={group} />}</WithGame>
  );
}

function Exclusions({ game, firstGroup }: { game: Game; firstGroup?: string }): ReactNode {
  const words = useWords();
  const { t } = words;
  const settings = useSettings(game);
  const excludedIds = settings.excludedComponentIds;
  const list = useRef<ListHandle>(null);
  const [query, setQuery] = useState("");
  const [untouched, setUntouched] = useState<GroupState>({ firstIds: excludedIds });
  const [touched, setTouched] = useState(new Map<string, GroupState>());
  useLayoutEffect(() => {
    if (firstGroup) list.current?.jumpTo(firstGroup);
  }, [firstGroup]);

  const all = exclusionGroups(game, settings);
  const components = all.flatMap(({ members }) => members.map(({ component }) => component));
  const found = new Set(searchComponents(game, components, query));
  const groups = all
    .map(({ type, members }) => ({
      type,
      members: members.filter(({ component }) => found.has(component)),
    }))
    .filter(({ members }) => members.length > 0);
  const listedIds = [...found].map(({ id }) => id);
  const startsOpen = query.trim() !== "" || groups.length === 1 || listedIds.length <= MAX_UNFOLDED;
  const shortages = explainShortages(game, settings);

  const rows = groups.flatMap(({ type, members }): ListRow[] => {
    const state = touched.get(type) ?? untouched;
    const isOpen = state.isOpen ?? (startsOpen || type === firstGroup);
    const isFirst = ({ component }: Excludable): boolean => state.firstIds.includes(component.id);
    const listed = [
      ...members.filter(isFirst),
      ...members.filter((one) => isOpen && !isFirst(one)),
    ];
    const copiesIn = (some: Excludable[]): number =>
      some.reduce((sum, { copies }) => sum + copies, 0);
    const heading = (
      <GroupHeading
        game={game}
        title={upperFirst(words.term(game, type))}
        ids={members.map(({ component }) => component.id)}
        total={copiesIn(members)}
        left={copiesIn(members.filter(({ component }) => !excludedIds.includes(component.id)))}
        isOpen={isOpen}
        onToggle={() =>
          setTouched((now) => new Map(now).set(type, { isOpen: !isOpen, firstIds: excludedIds }))
        }
      />
    );
    return [
      { key: type, node: heading, isAnchor: type === firstGroup },
      ...listed.map(({ component, copies, alsoFor }) => ({
        key: `${type} ${component.id}`,
        node: (
          <ExclusionRow
            game={game}
            component={component}
            copies={copies}
            alsoFor={alsoFor[0]}
            isExcluded={excludedIds.includes(component.id)}
          />
        ),
      })),
    ];
  });

  function search(text: string): void {
    setQuery(text);
    setUntouched({ firstIds: excludedIds });
    setTouched(new Map());
    list.current?.restartAt(LIST_TOP);
  }

  const hint = (
    <AppText variant="detail" tone="quiet" style={styles.hint}>
      {t("exclusions.hint")}
    </AppText>
  );
  return (
    <Screen title={t("setup.exclusions")} hasFooter>
      {all.length > 0 && (
        <SearchField label={t("exclusions.search")} query={query} onChange={search} />
      )}
      {rows.length > 0 ? (
        <GrowingList
          ref={list}
          rows={[{ key: LIST_TOP, node: hint, isAnchor: true }, ...rows]}
          firstCount={10}
          contentStyle={CENTERED}
        />
      ) : (
        <EmptyState
          icon={all.length > 0 ? "search-off" : "inventory-2"}
          title={t(all.length > 0 ? "exclusions.noMatch" : "exclusions.empty")}
        />
      )}
      <Footer notices={shortages.length > 0 && <Shortages game={game} shortages={shortages} />}>
        <UndoButton gameId={game.id} only="exclusions" />
        <Pill
          label={t("exclusions.reset")}
          disabled={!listedIds.some((id) => excludedIds.includes(id))}
          onPress={() => setExcluded(game, listedIds, false)}
          style={styles.fill}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: { paddingVertical: 8, paddingHorizontal: GUTTER },
});
