import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "../i18n/words";
import { storeLinks } from "../api/addresses";
import { TextButton } from "../components/ui/TextButton";

/** The links that the app stores require beside a subscription, as far as the build sets them. */
export function StoreLinks(): ReactNode {
  const { t } = useWords();
  const links = storeLinks();
  if (links.length === 0) return null;
  return (
    <View style={styles.links}>
      {links.map(({ name, url }) => (
        <TextButton
          key={name}
          role="link"
          label={t(`billing.link.${name}`)}
          onPress={() => openURL(url)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
