import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "../../../i18n/words";
import { ConfirmDialog } from "../../../components/ui/ConfirmDialog";
import { useOverlay } from "../../../components/ui/Overlay";
import { Pill } from "../../../components/ui/Pill";
import { SwitchRow } from "../../../components/ui/SwitchRow";
import { aMonthFromNow } from "../../../services/local/localBilling";
import {
  type PretendRecord,
  readPretendStore,
  updatePretendStore,
} from "../../../services/local/pretendStore";
import { refreshAds } from "../../../store/launch";
import { toast } from "../../../store/messages";
import { eraseEntries } from "../../../store/storage/entries";
import { GUTTER } from "../../../theme/theme";
import { SettingsGroup } from "../SettingsGroup";
import { strings } from "./strings";

const SWITCHES = ["failsBilling", "cancelsPurchases", "failsAds"] as const;

export function TestControls(): ReactNode {
  const { t } = useWords();
  const text = strings[useWords().language];
  const [record, setRecord] = useState<PretendRecord>();
  const { open } = useOverlay();
  useEffect(() => {
    readPretendStore().then(setRecord, () => setRecord(undefined));
  }, []);

  async function change(update: Partial<PretendRecord>): Promise<void> {
    try {
      setRecord(await updatePretendStore(update));
      await refreshAds();
    } catch {
      toast(t("app.storage.unsaved"));
    }
  }

  async function reinstall(): Promise<void> {
    await eraseEntries();
    await change({ isKnownToDevice: false });
  }

  const question = (
    <ConfirmDialog
      title={text.reinstall}
      body={text.reinstallBody}
      confirmLabel={text.erase}
      onConfirm={reinstall}
    />
  );
  return (
    <SettingsGroup title={text.title}>
      <View style={styles.switches}>
        {SWITCHES.map((name) => (
          <SwitchRow
            key={name}
            label={text[name]}
            isOn={record?.[name] ?? false}
            onToggle={() => change({ [name]: !record?.[name] })}
          />
        ))}
      </View>
      <Pill
        label={text.grant}
        onPress={() => change({ paidUntil: aMonthFromNow(), isKnownToDevice: true })}
      />
      <Pill label={text.expire} onPress={() => change({ paidUntil: null })} />
      <Pill label={text.reinstall} onPress={() => open(question)} />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  switches: { marginHorizontal: -GUTTER },
});
