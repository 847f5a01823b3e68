import { encodeShare, type Game, openShare } from "@randomizer/engine";
import type { ReactNode } from "react";
import { AppText } from "../../components/ui/AppText";
import { Dialog } from "../../components/ui/Dialog";
import { IconButton } from "../../components/ui/IconButton";
import { useOverlay } from "../../components/ui/Overlay";
import { Pill } from "../../components/ui/Pill";
import { useWords } from "../../i18n/words";
import { copyText } from "../../services/clipboard";
import { linkTo } from "../../services/links";
import { currentOf } from "../../store/history/gameHistory";
import { useHistory } from "../../store/history/historyStore";
import { toast } from "../../store/messages";
import { resultOf } from "../../store/results";

export function ShareButton({ game }: { game: Game }): ReactNode {
  const { t } = useWords();
  const { open, close } = useOverlay();
  const hasResult = useHistory(game.id, (history) => currentOf(history) !== undefined);

  async function share(): Promise<void> {
    const result = resultOf(game.id);
    if (!result) return;
    const token = encodeShare(result);
    // Only a link that opens here is worth sending.
    const opened = openShare(token, [game]);
    if (!opened.ok) {
      const { reason } = opened;
      return toast(
        t(
          reason === "tooLong"
            ? "share.tooLong"
            : reason === "olderData"
              ? "share.olderData"
              : "share.noReplay"
        )
      );
    }
    const link = linkTo(token, result.names?.slice(0, result.seats.length) ?? []);
    if (await copyText(link)) return toast(t("share.copied"));
    open(
      <Dialog title={t("share.copyFailed")} body={t("share.copyByHand")}>
        <AppText selectable variant="detail">
          {link}
        </AppText>
        <Pill label={t("app.close")} onPress={close} />
      </Dialog>
    );
  }

  return (
    <IconButton
      outlined
      icon="share"
      label={t("share.share")}
      disabled={!hasResult}
      onPress={share}
    />
  );
}
