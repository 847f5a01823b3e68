import { isIntactToken } from "@randomizer/engine";
import { type ReactNode, useRef, useState } from "react";
import { useWords } from "../../i18n/words";
import type { ListHandle } from "../../components/list/GrowingList";
import { GameList, LIST_TOP } from "./GameList";
import { SearchField } from "../../components/ui/SearchField";
import { EmptyState } from "../../components/ui/EmptyState";
import { IconButton } from "../../components/ui/IconButton";
import { Pill } from "../../components/ui/Pill";
import type { Link, ScreenProps } from "../../navigation/routes";
import { useCatalogueStore } from "../../store/catalogueStore";
import { findLink } from "../../utils/findLink";
import { searchGames } from "../../utils/search";
import { NoCatalogue } from "../../shell/NoCatalogue";
import { Screen } from "../../shell/Screen";

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactNode {
  const { t } = useWords();
  const hasGames = useCatalogueStore(({ games }) => games.length > 0);
  const settings = (
    <IconButton
      icon="settings"
      label={t("settings.title")}
      onPress={() => navigation.navigate("Settings")}
    />
  );
  return (
    <Screen title={t("app.name")} action={settings}>
      {hasGames ? <Catalogue navigation={navigation} /> : <NoCatalogue />}
    </Screen>
  );
}

function Catalogue({ navigation }: Pick<ScreenProps<"Home">, "navigation">): ReactNode {
  const words = useWords();
  const { t } = words;
  const games = useCatalogueStore((state) => state.games);
  const [query, setQuery] = useState("");
  const list = useRef<ListHandle>(null);

  const { compare } = new Intl.Collator(words.language, { numeric: true });
  const sorted = games
    .map(({ listing }) => listing)
    .sort((a, b) => compare(words.title(a), words.title(b)));
  const openGame = (gameId: string): void => navigation.navigate("GameSetup", { gameId });

  function openLink(link: Link): void {
    setQuery("");
    navigation.navigate("SharedSetup", link);
  }

  // A whole link opens as soon as it is pasted. A damaged one may still be being typed.
  function search(text: string): void {
    const link = findLink(text);
    if (link && isIntactToken(link.token)) return openLink(link);
    setQuery(text);
    list.current?.restartAt(LIST_TOP);
  }

  const matches = searchGames(sorted, query);
  const damagedLink = findLink(query);
  const nothingFound = damagedLink ? (
    <EmptyState icon="link" title={t("home.linkFound")}>
      <Pill main label={t("home.openLink")} onPress={() => openLink(damagedLink)} />
    </EmptyState>
  ) : (
    <EmptyState icon="search-off" title={t("home.noMatch")} hint={t("home.noMatchHint")} />
  );

  return (
    <>
      <SearchField label={t("home.search")} query={query} onChange={search} />
      {matches.length > 0 ? (
        <GameList ref={list} games={matches} onOpen={openGame} />
      ) : (
        nothingFound
      )}
    </>
  );
}
