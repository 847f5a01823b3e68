import { findToken, isIntactToken } from "@randomizer/engine";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { GameList } from "./GameList";
import { SearchField } from "../../components/ui/SearchField";
import { EmptyState } from "../../components/ui/EmptyState";
import { IconButton } from "../../components/ui/IconButton";
import { Pill } from "../../components/ui/Pill";
import { useCatalogueWords } from "../../i18n/words";
import type { ScreenProps } from "../../navigation/routes";
import { useCatalogueStore } from "../../store/catalogueStore";
import { searchGames } from "../../utils/search";
import { NoCatalogue } from "../../shell/NoCatalogue";
import { Screen } from "../../shell/Screen";

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactNode {
  const { t } = useTranslation();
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
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const games = useCatalogueStore((state) => state.games);
  const [query, setQuery] = useState("");

  const { compare } = new Intl.Collator(words.language, { numeric: true });
  const sorted = [...games].sort((a, b) => compare(words.title(a), words.title(b)));
  const openGame = (gameId: string): void => navigation.navigate("GameSetup", { gameId });

  function openLink(token: string): void {
    setQuery("");
    navigation.navigate("SharedSetup", { token });
  }

  // A whole link opens as soon as it is pasted. A damaged one may still be being typed.
  function search(text: string): void {
    const token = findToken(text);
    if (token && isIntactToken(token)) openLink(token);
    else setQuery(text);
  }

  const matches = searchGames(sorted, query);
  const damagedToken = findToken(query);
  const nothingFound = damagedToken ? (
    <EmptyState icon="link" title={t("home.linkFound")}>
      <Pill main label={t("home.openLink")} onPress={() => openLink(damagedToken)} />
    </EmptyState>
  ) : (
    <EmptyState icon="search-off" title={t("home.noMatch")} hint={t("home.noMatchHint")} />
  );

  return (
    <>
      <SearchField label={t("home.search")} query={query} onChange={search} />
      {matches.length > 0 ? <GameList games={matches} onOpen={openGame} /> : nothingFound}
    </>
  );
}
