import type { ReactNode } from "react";
import { useWords } from "../i18n/words";
import { IconButton } from "../components/ui/IconButton";

interface Props {
  title: string;
  isFavorite: boolean;
  onToggle: () => void;
}

export function FavoriteButton({ title, isFavorite, onToggle }: Props): ReactNode {
  const { t } = useWords();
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
