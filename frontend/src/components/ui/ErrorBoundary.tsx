import { Component, type ReactNode } from "react";
import { useWords } from "../../i18n/words";
import { EmptyState } from "./EmptyState";
import { Pill } from "./Pill";

interface Props {
  /** Called before the children are mounted afresh. */
  onRecover: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  private readonly recover = (): void => {
    this.props.onRecover();
    this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    return this.state.hasCrashed ? <CrashMessage onRecover={this.recover} /> : this.props.children;
  }
}

function CrashMessage({ onRecover }: Pick<Props, "onRecover">): ReactNode {
  const { t } = useWords();
  return (
    <EmptyState icon="error-outline" title={t("app.crashTitle")} hint={t("app.crashBody")}>
      <Pill main label={t("app.home")} onPress={onRecover} />
    </EmptyState>
  );
}
