import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../components/ui/IconButton";

interface Props {
  title: string;
  isFavorite: boolean;
  onToggle: () => void;
}

export function FavoriteButton({ title, isFavorite, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      controlId={`favorite ${title}`}
      role="checkbox"
      aria-checked={isFavorite}
      label={t("home.favorite", { title })}
      icon={isFavorite ? "star" : "star-border"}
      tone={isFavorite ? "star" : "quiet"}
      onPress={onToggle}
    />
  );
}
