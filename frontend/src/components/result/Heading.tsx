import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "../../i18n/words";
import { GUTTER, TOUCH_SIZE } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { Artwork } from "../ui/Artwork";
import { IconButton } from "../ui/IconButton";
import { type RedrawRequest, useResultContext } from "./resultContext";

interface Props {
  title: string;
  hint?: string;
  /** What its button offers to redraw. */
  redraws: RedrawRequest;
  /** The last edit changed what the title says. */
  isChanged?: boolean;
}

export function Heading({ title, hint, redraws, isChanged }: Props): ReactNode {
  const { t } = useWords();
  const { onRedraw } = useResultContext();
  return (
    <View style={styles.heading}>
      <View style={[styles.words, hint ? styles.withHint : styles.alone]}>
        <AppText variant="heading" level={2} tone={isChanged ? "secondary" : "text"}>
          {title}
        </AppText>
        {Boolean(hint) && (
          <AppText variant="caption" tone="quiet">
            {hint}
          </AppText>
        )}
      </View>
      {onRedraw && redraws.targets.length > 0 && (
        <IconButton
          icon="refresh"
          tone={isChanged ? "secondary" : "primary"}
          label={t("redraw.named", { name: redraws.title })}
          onPress={() => onRedraw(redraws)}
        />
      )}
    </View>
  );
}

interface SubheadingProps {
  title: string;
  imageUrl?: string;
  /** It only names a pile, under labels that matter more. */
  isQuiet?: boolean;
}

export function Subheading({ title, imageUrl, isQuiet }: SubheadingProps): ReactNode {
  return (
    <View style={styles.subheading}>
      {imageUrl && <Artwork path={imageUrl} size={20} />}
      <AppText
        variant={isQuiet ? "caption" : "tag"}
        tone={isQuiet ? "quiet" : "primary"}
        style={styles.words}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_SIZE,
    marginBottom: -5,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: GUTTER,
    paddingRight: GUTTER - 10,
  },
  words: { flex: 1 },
  alone: { paddingVertical: 9 },
  withHint: { paddingBottom: 11 },
  subheading: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingBottom: 2,
    paddingHorizontal: GUTTER,
  },
});
