import { useNavigation, useRoute } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/shared/AppText";
import { Header } from "../../components/shared/Header";
import { Notice } from "../../components/shared/Notice";
import type { Navigation } from "../../navigation/routes";
import { useCatalogueStore } from "../../store/catalogueStore";
import { retryStorage, useStorageTrouble } from "../../store/persistence";
import { GUTTER, themedStyles } from "../../theme/theme";

const DOUBLE_TAP_MS = 300;

interface Props {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: its header, and any word on the network or storage. */
export function Screen({ title, action, children }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<Navigation>();
  const isHome = useRoute().name === "Home";
  return (
    <View style={styles.fill}>
      <Header title={title} action={action} onBack={isHome ? undefined : navigation.goBack} />
      <View role="main" style={styles.fill}>
        <Troubles />
        {children}
      </View>
      {!isHome && <DoubleTapShield />}
    </View>
  );
}

/** Catches the second half of a double tap, which would press whatever has just appeared. */
function DoubleTapShield(): ReactNode {
  const styles = useStyles();
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View testID="double-tap-shield" style={styles.shield} />;
}

function Troubles(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showsCache = useCatalogueStore(({ isOffline, games }) => isOffline && games.length > 0);
  const storage = useStorageTrouble(({ unreadable, unsaved }) =>
    unreadable ? "unreadable" : unsaved && "unsaved"
  );
  return (
    <>
      {showsCache && (
        <AppText role="status" variant="tag" style={styles.offline}>
          {t("app.noConnection")}
        </AppText>
      )}
      {storage && (
        <View style={styles.storage}>
          <Notice
            text={t(`app.storage.${storage}`)}
            action={{ label: t("app.retry"), onPress: retryStorage }}
          />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  shield: { position: "absolute", inset: 0, zIndex: 2 },
  offline: {
    paddingVertical: 6,
    paddingHorizontal: GUTTER,
    textAlign: "center",
    backgroundColor: colors.inset,
  },
  storage: { paddingTop: 8, paddingHorizontal: GUTTER },
}));
