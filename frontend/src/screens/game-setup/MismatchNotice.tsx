import type { Game, SetupResult } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Notice } from "../../components/ui/Notice";
import { useSettings } from "../../store/choices";
import { useRecord } from "../../store/history/historyStore";
import { bringBack, isUnderLinkSettings, useResult } from "../../store/results";
import { GUTTER } from "../../theme/theme";
import { mismatchOf } from "./mismatch";

/** Says when the result on screen is not what the controls above it would give. */
export function MismatchNotice({ game }: { game: Game }): ReactNode {
  const result = useResult(game.id);
  return result && <Mismatch game={game} result={result} />;
}

function Mismatch({ game, result }: { game: Game; result: SetupResult }): ReactNode {
  const { t } = useTranslation();
  const mismatch = mismatchOf(game, useSettings(game), result);
  const isUnderLink = useRecord(game.id, isUnderLinkSettings);
  if (!mismatch && !isUnderLink) return null;
  const takeBack = { label: t("mismatch.takeBack"), onPress: () => bringBack(game, result) };
  const cause = mismatch && t(`mismatch.${mismatch}`);
  return (
    <View style={styles.frame}>
      <Notice
        isMild
        text={isUnderLink ? t("mismatch.link") : (cause ?? "")}
        hint={isUnderLink ? cause : undefined}
        action={mismatch && mismatch !== "data" ? takeBack : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: 4, paddingHorizontal: GUTTER },
});
