import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback, useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Notice } from "../components/ui/Notice";
import { SCREEN_ONLY } from "../components/ui/platformProps";
import { useWords } from "../i18n/words";
import { refetchCatalogue, useCatalogueStore } from "../store/catalogueStore";
import { keepToastsAbove } from "../store/messages";
import { loadEntries, saveEdits, useStorage } from "../store/storage/entries";
import { ACTION_BAR_HEIGHT, CENTERED, GUTTER, themedStyles } from "../theme/theme";

interface Props {
  /** The screen's own notices. They scroll if there are many. */
  notices?: ReactNode;
  /** Its main actions, pinned in thumb reach. */
  children?: ReactNode;
}

/**
 * The one place for a screen's notices. What is above hangs from the top and the actions stand on
 * the bottom, so a notice that comes or goes between them moves no button.
 */
export function Footer({ notices, children }: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height / 3;
  const showsCache = useCatalogueStore(({ isOffline, games }) => isOffline && games.length > 0);
  const isRetrying = useCatalogueStore(({ isOffline, isFetching }) => isOffline && isFetching);
  const fault = useStorage(({ isUnreadable, isUnsaved }) =>
    isUnreadable ? "unreadable" : isUnsaved && "unsaved"
  );
  const hasNotices = showsCache || Boolean(fault) || Boolean(notices);

  const navigation = useNavigation();
  const height = useRef(0);
  useFocusEffect(useCallback(() => keepToastsAbove(height.current), []));

  return (
    <View
      style={(hasNotices || Boolean(children)) && styles.footer}
      onLayout={({ nativeEvent }) => {
        height.current = nativeEvent.layout.height;
        if (navigation.isFocused()) keepToastsAbove(height.current);
      }}
      {...SCREEN_ONLY}
    >
      {hasNotices && (
        <ScrollView tabIndex={0} style={{ maxHeight }} contentContainerStyle={styles.notices}>
          {notices}
          {fault && (
            <Notice
              text={t(`app.storage.${fault}`)}
              action={{ label: t("app.retry"), onPress: () => loadEntries().then(saveEdits) }}
            />
          )}
          {showsCache && (
            <Notice
              isMild
              text={t("app.noConnection")}
              action={{ label: t("app.retry"), busy: isRetrying, onPress: refetchCatalogue }}
            />
          )}
        </ScrollView>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: {
    gap: 10,
    paddingVertical: (ACTION_BAR_HEIGHT - 48) / 2,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  notices: { ...CENTERED, gap: 8 },
  actions: { ...CENTERED, flexDirection: "row", alignItems: "center", gap: 10 },
}));
