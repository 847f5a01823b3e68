import type { Game } from "@randomizer/engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Notice } from "../../components/ui/Notice";
import { SCREEN_ONLY } from "../../components/ui/platformProps";
import { TextButton } from "../../components/ui/TextButton";
import { useWords } from "../../i18n/words";
import { useHistory } from "../../store/history/historyStore";
import { isUnderLinkSettings, updateResult, useResult } from "../../store/results";
import { GUTTER } from "../../theme/theme";
import { useConflict } from "./useConflict";
import { useEditor } from "./useEditor";

/** Says when the result does not suit the controls, and offers to change either. */
export function ConflictNotice({
  game,
  isInSheet,
}: {
  game: Game;
  isInSheet?: boolean;
}): ReactNode {
  const { t } = useWords();
  const conflict = useConflict(game, useResult(game.id));
  const isUnderLink = useHistory(game.id, isUnderLinkSettings);
  const { edit, isWaiting, offlineNotice } = useEditor(game.id);
  if (!conflict) return null;

  const { text, canUpdate, askForSettings } = conflict;
  const sheetHint = t(canUpdate ? "conflict.pickFirst" : "conflict.readOnly");
  return (
    <View style={isInSheet ? styles.inSheet : styles.onPage} {...SCREEN_ONLY}>
      <Notice
        isMild
        text={text}
        hint={isInSheet ? sheetHint : isUnderLink ? t("conflict.link") : undefined}
      >
        {canUpdate && (
          <>
            <TextButton
              icon="refresh"
              busy={isWaiting}
              label={t("conflict.update")}
              onPress={() => edit(updateResult)}
            />
            {askForSettings && (
              <TextButton
                isQuiet
                label={t(isUnderLink ? "conflict.useOwn" : "conflict.useSettings")}
                onPress={askForSettings}
              />
            )}
          </>
        )}
      </Notice>
      {offlineNotice}
    </View>
  );
}

const styles = StyleSheet.create({
  onPage: { gap: 6, paddingTop: 4, paddingHorizontal: GUTTER },
  inSheet: { flexDirection: "column-reverse", gap: 6 },
});
