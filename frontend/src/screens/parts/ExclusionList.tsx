import type { Component, Game } from "@randomizer/engine";
import upperFirst from "lodash/upperFirst";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, View } from "react-native";
import { AppText } from "../../components/shared/AppText";
import { Artwork } from "../../components/shared/Artwork";
import { Icon } from "../../components/shared/Icon";
import { Row } from "../../components/shared/Row";
import { useCatalogueWords } from "../../i18n/catalogueWords";
import type { SavedState } from "../../store/savedState";
import { changeChoices, choicesOf, useUserStore } from "../../store/userStore";
import { GUTTER, themedStyles } from "../../theme/theme";
import { toggled } from "../../utils/toggled";

interface Props {
  game: Game;
  pieces: readonly Component[];
}

/** Each row and heading watches the store itself, so a check redraws two lines, not the list. */
export function ExclusionList({ game, pieces }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const styles = useStyles();
  const groups = [...new Set(pieces.map(({ type }) => type))].map((type) => ({
    key: type,
    data: pieces.filter((piece) => piece.type === type),
  }));

  return (
    <SectionList
      sections={groups}
      stickySectionHeadersEnabled
      initialNumToRender={11}
      maxToRenderPerBatch={6}
      windowSize={5}
      ListHeaderComponent={
        <AppText variant="detail" tone="quiet" style={styles.hint}>
          {t("exclusions.hint")}
        </AppText>
      }
      renderSectionHeader={({ section }) => (
        <GroupHeading
          gameId={game.id}
          title={upperFirst(words.term(game, section.key))}
          pieces={section.data}
        />
      )}
      renderItem={({ item }) => <ExclusionRow gameId={game.id} piece={item} />}
    />
  );
}

function isExcluded(state: SavedState, gameId: string, { id }: Component): boolean {
  return choicesOf(state, gameId).excludedComponentIds.includes(id);
}

interface HeadingProps {
  gameId: string;
  title: string;
  pieces: readonly Component[];
}

function GroupHeading({ gameId, title, pieces }: HeadingProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const left = useUserStore(
    (state) => pieces.filter((piece) => !isExcluded(state, gameId, piece)).length
  );
  return (
    <View style={styles.heading}>
      <AppText variant="heading" level={2} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="detail" tone="quiet">
        {t("exclusions.left", { left, total: pieces.length })}
      </AppText>
    </View>
  );
}

const ExclusionRow = memo(function ExclusionRow({
  gameId,
  piece,
}: {
  gameId: string;
  piece: Component;
}): ReactNode {
  const words = useCatalogueWords();
  const isChecked = useUserStore((state) => isExcluded(state, gameId, piece));
  const toggle = (): void =>
    changeChoices(gameId, ({ excludedComponentIds }) => ({
      excludedComponentIds: toggled(excludedComponentIds, piece.id),
    }));
  return (
    <Row
      testID={`exclude-${piece.id}`}
      role="checkbox"
      aria-checked={isChecked}
      label={words.name(piece)}
      hint={words.detail(piece)}
      leading={<Artwork path={piece.imageUrl} />}
      onPress={toggle}
    >
      <Icon
        name={isChecked ? "check-box" : "check-box-outline-blank"}
        tone={isChecked ? "primary" : "outline"}
      />
    </Row>
  );
});

const useStyles = themedStyles((colors) => ({
  hint: { padding: GUTTER },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 12,
    paddingVertical: 10,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.inset,
  },
  title: { maxWidth: "100%" },
}));
