import type { WalkStep } from "@randomizer/engine";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { blockRows, type RowContext } from "../../components/result/blockRows";
import { Notes } from "../../components/result/Notes";
import { turnNameOf } from "../../components/result/Seats";
import { AppText } from "../../components/ui/AppText";
import { Card } from "../../components/ui/Card";
import { LabeledRow } from "../../components/ui/LabeledRow";
import { GUTTER } from "../../theme/theme";

interface Props {
  step: Exclude<WalkStep, { kind: "map" }>;
  context: RowContext;
}

/** A pile, the order of play, or a player's card, with its notes. */
export function StepContent({ step, context }: Props): ReactNode {
  const { words, seatNames } = context;
  return (
    <>
      {step.kind === "table"
        ? step.seats.length > 0 && (
            <Card style={styles.order}>
              {step.seats.map((shown) => (
                <LabeledRow
                  key={shown.seat}
                  label={seatNames.of(shown.seat)}
                  hint={shown.label && words.name(shown.label)}
                >
                  <AppText variant="heading" tone={shown.turn === 1 ? "primary" : "quiet"}>
                    {turnNameOf(shown, words)}
                  </AppText>
                </LabeledRow>
              ))}
            </Card>
          )
        : step.blocks.map((block, index) => (
            <View key={index} style={styles.block}>
              {blockRows(block, context).map((row, at) => (
                <Fragment key={at}>{row}</Fragment>
              ))}
            </View>
          ))}
      <Notes notes={step.notes} isOpen isLarge />
    </>
  );
}

const styles = StyleSheet.create({
  order: { marginBottom: 10, marginHorizontal: GUTTER },
  block: { paddingBottom: 8 },
});
