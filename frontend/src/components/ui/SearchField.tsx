import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "../../i18n/words";
import { CENTERED, GUTTER } from "../../theme/theme";
import { Field } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface Props {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: Props): ReactNode {
  const { t } = useWords();
  return (
    <View style={styles.frame}>
      <Field
        label={label}
        value={query}
        onChangeText={onChange}
        enterKeyHint="search"
        style={[styles.field, query !== "" && styles.filled]}
      />
      <View style={styles.icon}>
        <Icon name="search" tone="quiet" />
      </View>
      {query !== "" && (
        <IconButton
          icon="close"
          tone="quiet"
          label={t("home.clearSearch")}
          onPress={() => onChange("")}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...CENTERED, justifyContent: "center", padding: GUTTER, paddingBottom: 4 },
  field: { paddingLeft: 44, paddingRight: 8 },
  filled: { paddingRight: 48 },
  icon: { position: "absolute", left: GUTTER + 14, pointerEvents: "none" },
  clear: { position: "absolute", right: GUTTER + 4 },
});
