import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../components/ui/AppText";
import { useOverlay } from "../../components/ui/Overlay";
import { Sheet, SheetBody } from "../../components/ui/Sheet";
import { Tappable } from "../../components/ui/Tappable";
import { useWords } from "../../i18n/words";
import { themedStyles } from "../../theme/theme";
import type { Step } from "./steps";

interface Props {
  steps: readonly Step[];
  current: number;
  onPick: (index: number) => void;
}

/** Every step, in three runs: the map, the piles and the players. */
export function StepList({ steps, current, onPick }: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const { close } = useOverlay();

  function pick(index: number): void {
    close();
    onPick(index);
  }

  const run = (title: string, kinds: Step["kind"][]): ReactNode =>
    steps.some(({ kind }) => kinds.includes(kind)) && (
      <View>
        <AppText variant="tag" tone="quiet" level={3}>
          {title}
        </AppText>
        <View style={styles.run}>
          {steps.map(
            (step, index) =>
              kinds.includes(step.kind) && (
                <Tappable
                  key={index}
                  aria-current={index === current}
                  onPress={() => pick(index)}
                  style={styles.target}
                >
                  <AppText
                    variant="label"
                    style={[styles.step, index === current && styles.current]}
                  >
                    {step.kind === "tile" ? step.tile.shortTitle : step.name}
                  </AppText>
                </Tappable>
              )
          )}
        </View>
      </View>
    );

  return (
    <Sheet title={t("walk.steps")}>
      <SheetBody>
        {run(t("walk.tiles"), ["map", "tile"])}
        {run(t("walk.piles"), ["pile"])}
        {run(t("setup.players"), ["table", "seat"])}
      </SheetBody>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  run: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  target: { maxWidth: "100%", justifyContent: "center", paddingVertical: 3 },
  step: {
    paddingVertical: 8,
    paddingHorizontal: 12,
    overflow: "hidden",
    borderRadius: 18,
    textAlign: "center",
    backgroundColor: colors.inset,
  },
  current: { color: colors.page, backgroundColor: colors.primary },
}));
