import { encodeShare, MAX_TOKEN_LENGTH } from "@randomizer/engine";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/shared/AppText";
import { Dialog } from "../../components/shared/Dialog";
import { IconButton } from "../../components/shared/IconButton";
import { Pill } from "../../components/shared/Pill";
import { copyText } from "../../services/clipboard";
import { linkTo } from "../../services/links";
import { toast } from "../../store/messages";
import { lastResultOf } from "../../store/results";
import { useUserStore } from "../../store/userStore";

export function ShareButton({ gameId }: { gameId: string }): ReactNode {
  const { t } = useTranslation();
  const hasResult = useUserStore(({ lastResults }) => lastResults.has(gameId));
  const [uncopiedLink, setUncopiedLink] = useState<string>();
  const close = (): void => setUncopiedLink(undefined);

  async function share(): Promise<void> {
    const setup = lastResultOf(gameId);
    if (!setup) return;
    const token = encodeShare(setup);
    if (token.length > MAX_TOKEN_LENGTH) return toast(t("share.tooManyExclusions"));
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
