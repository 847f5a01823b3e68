import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Platform, View } from "react-native";
import { Header } from "../components/ui/Header";
import { themedStyles } from "../theme/theme";
import type { Navigation } from "../navigation/routes";
import { StatusNotices } from "./StatusNotices";

interface Props {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** On the web a screen stays laid out under the next, so it must be out of sight and reach. */
const COVERED: object = Platform.OS === "web" ? { inert: true, dataSet: { covered: true } } : {};

/** The frame of every screen: its header, and any word on the network or storage. */
export function Screen({ title, action, children }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<Navigation>();
  const isHome = useRoute().name === "Home";
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} {...(!isFocused && COVERED)}>
      <Header
        role="banner"
        title={title}
        action={action}
        onBack={isHome ? undefined : navigation.goBack}
      />
      <View role="main" style={styles.main}>
        <StatusNotices />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  main: { flex: 1 },
}));
