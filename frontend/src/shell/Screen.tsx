import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Platform, View } from "react-native";
import { Header } from "../components/ui/Header";
import type { Navigation } from "../navigation/routes";
import { themedStyles } from "../theme/theme";
import { Footer } from "./Footer";

interface Props {
  title: string;
  subtitle?: string;
  /** Stands at the end of the header. */
  action?: ReactNode;
  /** It has a `Footer` among its children. Otherwise it gets one with only the app's notices. */
  hasFooter?: boolean;
  children: ReactNode;
}

/** On the web a screen stays laid out under the next, so it must be out of sight and reach. */
const COVERED: object = Platform.OS === "web" ? { inert: true, dataSet: { covered: true } } : {};

/** The frame of every screen. */
export function Screen({ title, subtitle, action, hasFooter, children }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<Navigation>();
  const isHome = useRoute().name === "Home";
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} {...(!isFocused && COVERED)}>
      <Header
        title={title}
        subtitle={subtitle}
        action={action}
        onBack={isHome ? undefined : navigation.goBack}
      />
      <View role="main" style={styles.main}>
        {children}
        {!hasFooter && <Footer />}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  main: { flex: 1 },
}));
