import { encodeShare, type Game, openShare } from "@randomizer/engine";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/ui/AppText";
import { Dialog } from "../../components/ui/Dialog";
import { IconButton } from "../../components/ui/IconButton";
import { Pill } from "../../components/ui/Pill";
import { copyText } from "../../services/clipboard";
import { linkTo } from "../../services/links";
import { toast } from "../../store/messages";
import { currentOf } from "../../store/history/gameHistory";
import { recordOf, useRecord } from "../../store/history/historyStore";

export function ShareButton({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const hasResult = useRecord(game.id, (record) => currentOf(record) !== undefined);
  const [uncopiedLink, setUncopiedLink] = useState<string>();
  const close = (): void => setUncopiedLink(undefined);

  async function share(): Promise<void> {
    const setup = currentOf(recordOf(game.id));
    if (!setup) return;
    const token = encodeShare(setup);
    // Only a link that opens here is worth sending.
    const opened = openShare(token, [game]);
    if (!opened.ok) {
      return toast(t(opened.reason === "tooLong" ? "share.tooManyExclusions" : "share.olderData"));
    }
    const link = linkTo(token);
    if (await copyText(link)) toast(t("share.copied"));
    else setUncopiedLink(link);
  }

  return (
    <>
      <IconButton
        outlined
        icon="share"
        label={t("share.share")}
        disabled={!hasResult}
        onPress={share}
      />
      {uncopiedLink && (
        <Dialog title={t("share.copyFailed")} body={t("share.copyByHand")} onClose={close}>
          <AppText selectable variant="detail">
            {uncopiedLink}
          </AppText>
          <Pill label={t("app.close")} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
