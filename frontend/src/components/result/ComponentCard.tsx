import type { ShownComponent } from "@randomizer/engine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useWords } from "../../i18n/words";
import { raisedOn, themedStyles } from "../../theme/theme";
import type { TextVariant } from "../../theme/typography";
import { AppText } from "../ui/AppText";
import { Artwork } from "../ui/Artwork";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { type CardShape, LARGEST_PICTURE } from "./cells";
import { CELL } from "./Columns";
import { useResultContext } from "./resultContext";

/** For a name that only describes, and for a real one. */
function nameVariantsOf(shape: CardShape, isLarge: boolean): [TextVariant, TextVariant] {
  if (shape === "line") return isLarge ? ["body", "heading"] : ["caption", "label"];
  return [isLarge ? "small" : "caption", shape === "poster" ? "label" : "tag"];
}

interface Props {
  shown: ShownComponent;
  shape: CardShape;
  pictureSize: number;
  /** The last edit brought it. */
  isChanged?: boolean;
  /** Stands above the name, in place of where the component goes. */
  caption?: string;
  /** Inside a seat or set, it has no ground of its own. */
  isBare?: boolean;
}

/** A component's picture and name. A tap opens its sheet. */
export function ComponentCard({
  shown,
  shape,
  pictureSize,
  isChanged,
  caption,
  isBare,
}: Props): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const { game, onSelect } = useResultContext();
  const { id, component, target, place, pile, isMarked } = shown;
  const { unnamed, brief } = game.terms[component?.type ?? ""] ?? {};
  const isLine = shape === "line";
  const isWordy = isLine || shape === "poster";
  // Beside a large picture there is room for words that read at arm's length.
  const isLarge = pictureSize === LARGEST_PICTURE;
  const [plain, bold] = nameVariantsOf(shape, isLarge);
  const isOnPage = shape === "mark" || shape === "token";
  const align = !isLine && [styles.centered, shape === "tile" && styles.inset];

  const label = place ?? pile;
  const above = caption ?? (label && words.name(label));
  const extras = component && [
    words.printedName(game, component),
    isWordy && !brief && words.detail(component),
  ];
  const below = extras?.filter(Boolean).join("\n");
  const captionText = Boolean(above) && (
    <AppText
      variant={pile && !caption ? "caption" : "tag"}
      tone={pile && !caption ? "quiet" : "primary"}
      style={align}
    >
      {above}
    </AppText>
  );
  const texts = (
    <>
      <AppText variant={unnamed ? plain : bold} style={align}>
        {words.nameOfId(game, id)}
      </AppText>
      {Boolean(below) && (
        <AppText variant={isLarge && isLine ? "detail" : "caption"} tone="quiet" style={align}>
          {below}
        </AppText>
      )}
    </>
  );

  return (
    <Tappable
      testID={target && `piece-${target.key}`}
      onPress={() => onSelect(shown)}
      style={[
        isLine ? styles.line : styles.tile,
        isLarge && (isLine ? styles.largeLine : styles.largeTile),
        isOnPage && styles.onPage,
        shape === "poster" && styles.poster,
        !isBare && CELL,
        !isBare && !isOnPage && styles.card,
        isChanged && styles.changed,
      ]}
    >
      {!isLine && captionText}
      <Artwork path={component?.imageUrl} size={pictureSize} />
      {isLine ? (
        <View style={styles.words}>
          {captionText}
          {texts}
        </View>
      ) : (
        texts
      )}
      {(isMarked || isChanged) && <Badge kind={isMarked ? "marked" : "changed"} />}
    </Tappable>
  );
}

function Badge({ kind }: { kind: "marked" | "changed" }): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const isMarked = kind === "marked";
  return (
    <View
      role="img"
      aria-label={t(`result.${kind}`)}
      style={[styles.badge, isMarked && styles.blocked]}
    >
      <Icon name={isMarked ? "block" : "refresh"} tone="page" size={isMarked ? 22 : 14} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: 4,
    paddingHorizontal: 6,
    borderRadius: 14,
  },
  tile: {
    alignItems: "center",
    gap: 1,
    paddingVertical: 4,
    borderRadius: 14,
  },
  largeTile: { gap: 4, paddingVertical: 8 },
  onPage: { paddingVertical: 0 },
  poster: { gap: 4, paddingVertical: 10, paddingHorizontal: 8 },
  card: raisedOn(colors),
  largeLine: { gap: 14, paddingVertical: 8, paddingHorizontal: 10 },
  changed: { boxShadow: `inset 0 0 0 2px ${colors.secondary}` },
  words: { flex: 1 },
  centered: { width: "100%", textAlign: "center" },
  // The narrowest tile needs nearly all its width for one long word.
  inset: { width: "92%", minWidth: 76 },
  badge: {
    position: "absolute",
    top: 0,
    right: 0,
    padding: 2,
    borderRadius: 14,
    backgroundColor: colors.secondary,
  },
  blocked: { backgroundColor: colors.error },
}));
