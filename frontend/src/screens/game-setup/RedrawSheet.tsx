import {
  ALL_HANDS,
  excludableComponents,
  type Game,
  MAP_KEY,
  redraw,
  type SetupResult,
  type Target,
  TURN_ORDER,
} from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PieceSheet } from "../../components/result/PieceSheet";
import type { Selection } from "../../components/result/selection";
import { AppText } from "../../components/ui/AppText";
import { Notice } from "../../components/ui/Notice";
import { Pill } from "../../components/ui/Pill";
import { Sheet } from "../../components/ui/Sheet";
import { useCatalogueWords } from "../../i18n/words";
import { describeProblem } from "../../i18n/describeProblem";
import { useSettings } from "../../store/choices";
import { toast } from "../../store/messages";
import { bringBack, redrawResult } from "../../store/results";
import { mismatchOf } from "./mismatch";
import { OfflineNotice } from "./OfflineNotice";
import { useFreshGame } from "./useFreshGame";

interface Props {
  game: Game;
  result: SetupResult;
  selection: Selection;
  onRandomize: () => void;
  onClose: () => void;
}

/** What the host tapped, and the ways to redraw it. */
export function RedrawSheet(props: Props): ReactNode {
  const { game, selection, onClose } = props;
  return "piece" in selection ? (
    <PieceSheet game={game} piece={selection.piece} onClose={onClose}>
      {selection.piece.target && <Redraws {...props} />}
    </PieceSheet>
  ) : (
    <Sheet title={selection.title} onClose={onClose}>
      <Redraws {...props} />
    </Sheet>
  );
}

function Redraws(props: Props): ReactNode {
  const { game, result, onRandomize, onClose } = props;
  const { t } = useTranslation();
  const mismatch = mismatchOf(game, useSettings(game), result);
  if (!mismatch || mismatch === "exclusions") return <Offers {...props} />;

  function drawAnew(): void {
    onClose();
    onRandomize();
  }
  return (
    <>
      <Notice isMild text={t(`mismatch.${mismatch}`)} hint={t("redraw.blocked")} />
      {mismatch !== "data" && (
        <Pill main label={t("mismatch.takeBack")} onPress={() => bringBack(game, result)} />
      )}
      <Pill main={mismatch === "data"} label={t("redraw.anew")} onPress={drawAnew} />
    </>
  );
}

interface Offer {
  label: string;
  /** What the message afterwards calls it. */
  name: string;
  target: Target;
  excludedId?: string;
}

/** Tries each redraw beforehand, so that only those that would work are offered. */
function Offers({ game, result, selection, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const { excludedComponentIds } = useSettings(game);
  const fresh = useFreshGame(game.id);

  function offerOf(target: Target): Offer {
    const special = new Map([
      [ALL_HANDS, t("result.seat", { seat: target.seat })],
      [TURN_ORDER, t("redraw.whoStarts")],
      [MAP_KEY, t("map.title")],
    ]);
    const name = special.get(target.key) ?? words.heading(game, target.key);
    return { label: t("redraw.named", { name }), name, target };
  }
  function problemOf({ target, excludedId }: Offer): string | undefined {
    const draw = redraw(game, result, target, [
      ...excludedComponentIds,
      ...(excludedId ? [excludedId] : []),
    ]);
    return draw.ok
      ? undefined
      : draw.problems.map((one) => describeProblem(one, game, words, t)).join(". ");
  }
  function offersFor(picked: Selection): Offer[] {
    if ("targets" in picked) return picked.targets.map(offerOf);
    const { id, component, target = { key: "" } } = picked.piece;
    const own = { label: t("redraw.one"), name: component ? words.name(component) : id, target };
    const canExclude = excludableComponents(game, result.settings).some((piece) => piece.id === id);
    const offers: Offer[] = canExclude
      ? [own, { ...own, label: t("redraw.exclude"), excludedId: id }]
      : [own];
    return problemOf(own) ? [...offers, offerOf({ key: target.key })] : offers;
  }
  function take({ name, target, excludedId }: Offer): void {
    void fresh.run((current) => {
      const draw = redrawResult(current, target, excludedId);
      onClose();
      if (draw?.ok) toast(t(excludedId ? "redraw.doneExcluding" : "redraw.done", { name }));
      else toast(describeProblem(draw?.problems[0] ?? { kind: "badTarget" }, current, words, t));
    });
  }

  const tried = offersFor(selection).map((offer) => ({ offer, problem: problemOf(offer) }));
  const possible = tried.filter(({ problem }) => !problem).map(({ offer }) => offer);
  const [first] = tried;
  return (
    <>
      {first?.problem && (
        <AppText variant="detail" tone="quiet">
          {tried.length > 1 && "targets" in selection
            ? `${first.offer.name}: ${first.problem}`
            : first.problem}
        </AppText>
      )}
      <OfflineNotice fresh={fresh} />
      {possible.map((offer, index) => (
        <Pill
          key={offer.label}
          main={index === 0}
          busy={fresh.isWaiting}
          label={offer.label}
          onPress={() => take(offer)}
        />
      ))}
    </>
  );
}
