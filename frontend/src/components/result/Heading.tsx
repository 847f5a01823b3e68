import type { Target } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GUTTER, TOUCH_SIZE } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { Artwork } from "../ui/Artwork";
import { IconButton } from "../ui/IconButton";
import { useResultContext } from "./selection";

interface Props {
  title: string;
  hint?: string;
  /** What its button offers to redraw. */
  targets: Target[];
  /** Names the targets, where the title does not. */
  subject?: string;
}

export function Heading({ title, hint, targets, subject = title }: Props): ReactNode {
  const { t } = useTranslation();
  const { canRedraw, onSelect } = useResultContext();
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <AppText variant="heading" level={2}>
          {title}
        </AppText>
        {hint && (
          <AppText variant="caption" tone="quiet" style={styles.hint}>
            {hint}
          </AppText>
        )}
      </View>
      {canRedraw && targets.length > 0 && (
        <IconButton
          icon="refresh"
          tone="primary"
          label={t("redraw.named", { name: subject })}
          onPress={() => onSelect({ title: subject, targets })}
        />
      )}
    </View>
  );
}

export function Subheading({ title, imageUrl }: { title: string; imageUrl?: string }): ReactNode {
  return (
    <View style={styles.subheading}>
      {imageUrl && <Artwork path={imageUrl} size={20} />}
      <AppText variant="tag" tone="primary" style={styles.words}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: GUTTER,
    paddingRight: GUTTER - 10,
  },
  words: { flex: 1 },
  hint: { paddingBottom: 4 },
  subheading: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingBottom: 4,
    paddingHorizontal: GUTTER,
  },
});
