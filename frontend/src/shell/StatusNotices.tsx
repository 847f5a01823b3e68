import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../components/ui/AppText";
import { Notice } from "../components/ui/Notice";
import { TextButton } from "../components/ui/TextButton";
import { useAnnouncement } from "../components/ui/useAnnouncement";
import { refetchCatalogue, useCatalogueStore } from "../store/catalogueStore";
import { loadEntries, saveEdits, useStorage } from "../store/storage/entries";
import { GUTTER, themedStyles } from "../theme/theme";

/** Says so for as long as the server is out of reach, or storage fails. */
export function StatusNotices(): ReactNode {
  const showsCache = useCatalogueStore(({ isOffline, games }) => isOffline && games.length > 0);
  const fault = useStorage(({ isUnreadable, isUnsaved }) =>
    isUnreadable ? "unreadable" : isUnsaved && "unsaved"
  );
  return (
    <>
      {showsCache && <OfflineStrip />}
      {fault && <StorageNotice fault={fault} />}
    </>
  );
}

function OfflineStrip(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFetching = useCatalogueStore((state) => state.isFetching);
  useAnnouncement(t("app.noConnection"));
  return (
    <View role="status" style={styles.offline}>
      <AppText variant="tag" style={styles.words}>
        {t("app.noConnection")}
      </AppText>
      <TextButton label={t("app.retry")} aria-busy={isFetching} onPress={refetchCatalogue} />
    </View>
  );
}

function StorageNotice({ fault }: { fault: "unreadable" | "unsaved" }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const retry = (): void => void loadEntries().then(saveEdits);
  return (
    <View style={styles.storage}>
      <Notice text={t(`app.storage.${fault}`)} action={{ label: t("app.retry"), onPress: retry }} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  offline: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: GUTTER,
    paddingRight: 8,
    backgroundColor: colors.inset,
  },
  words: { flex: 1, paddingVertical: 4 },
  storage: { paddingTop: 8, paddingHorizontal: GUTTER },
}));
