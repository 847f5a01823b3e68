import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "./Dialog";
import { Pill } from "./Pill";

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog({ confirmLabel, onConfirm, ...dialog }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = (): void => {
    dialog.onClose();
    onConfirm();
  };
  return (
    <Dialog {...dialog}>
      <Pill main label={confirmLabel} onPress={confirm} />
      <Pill label={t("app.cancel")} onPress={dialog.onClose} />
    </Dialog>
  );
}
