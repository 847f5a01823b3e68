import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../theme/theme";
import { Field } from "../shared/Field";
import { Icon } from "../shared/Icon";
import { IconButton } from "../shared/IconButton";

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <Field
        label={t("home.search")}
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
  frame: { justifyContent: "center", margin: GUTTER, marginBottom: 4 },
  field: { paddingLeft: 44, paddingRight: 8 },
  filled: { paddingRight: 48 },
  icon: { position: "absolute", left: 14, pointerEvents: "none" },
  clear: { position: "absolute", right: 4 },
});
