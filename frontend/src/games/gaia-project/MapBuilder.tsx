import type { MapDescription } from "@randomizer/engine";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Path } from "react-native-svg";
import { ActionBar } from "../../components/ui/ActionBar";
import { AppText } from "../../components/ui/AppText";
import { Header } from "../../components/ui/Header";
import { IconButton } from "../../components/ui/IconButton";
import { Overlay } from "../../components/ui/Overlay";
import { Pill } from "../../components/ui/Pill";
import { useAnnouncement } from "../../components/ui/useAnnouncement";
import { GUTTER, themedStyles } from "../../theme/theme";
import { buildingSteps } from "./buildingSteps";
import { space } from "./colors";
import { frameAround } from "./geometry";
import { pathOf, StarMap, tilesOf } from "./StarMap";

interface Props {
  map: MapDescription;
  nameOf: (id: string) => string;
  onClose: () => void;
}

/** The map full screen, and then each of its tiles in the order of building. It changes nothing. */
export function MapBuilder({ map, nameOf, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { left, right, bottom } = useSafeAreaInsets();
  const [stepsTaken, setStepsTaken] = useState(0);
  const steps = buildingSteps(map, nameOf, t);
  const step = steps[stepsTaken - 1];
  const [current = [], ...later] = steps
    .slice(Math.max(0, stepsTaken - 1))
    .map(({ tile }) => tilesOf(tile));
  const progress = step
    ? t("map.step", { step: stepsTaken, total: steps.length })
    : t("map.stepsHint", { total: steps.length });
  useAnnouncement(step && [step.name, ...step.facts].join(". "));

  return (
    <Overlay label={t("map.title")} onClose={onClose}>
      <View
        style={[styles.screen, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}
      >
        <Header
          title={t("map.title")}
          action={<IconButton icon="close" label={t("app.close")} onPress={onClose} />}
        />
        <View style={[styles.sky, width > height && styles.abreast]}>
          <View style={styles.whole}>
            <StarMap map={map} frame={frameAround(tilesOf(map))}>
              {step && <Path d={pathOf(later.flat(), "cells")} fill={space.veil} />}
              {step && (
                <Path
                  d={pathOf(current, "edge")}
                  fill="none"
                  stroke={space.top}
                  strokeWidth={2.4}
                  strokeLinecap="round"
                />
              )}
            </StarMap>
          </View>
          {step && (
            <View style={styles.single}>
              <StarMap map={step.tile} frame={frameAround(current)} />
            </View>
          )}
        </View>
        <ScrollView tabIndex={0} style={styles.words}>
          <View role="status" testID="building-step" style={styles.caption}>
            <AppText variant="caption" tone="quiet">
              {progress}
            </AppText>
            {step && <AppText variant="title">{step.name}</AppText>}
            {step && <AppText variant="detail">{step.facts.join(" · ")}</AppText>}
          </View>
        </ScrollView>
        <ActionBar>
          <IconButton
            outlined
            icon="chevron-left"
            label={t("map.previous")}
            disabled={!step}
            onPress={() => setStepsTaken(stepsTaken - 1)}
          />
          <Pill
            main
            label={t("map.next")}
            disabled={stepsTaken === steps.length}
            onPress={() => setStepsTaken(stepsTaken + 1)}
            style={styles.next}
          />
        </ActionBar>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.panel },
  sky: { flex: 1, gap: 8, padding: 4, backgroundColor: space.void },
  abreast: { flexDirection: "row" },
  whole: { flex: 5 },
  single: { flex: 4 },
  words: { flexGrow: 0, maxHeight: "30%" },
  caption: { alignItems: "center", paddingVertical: 8, paddingHorizontal: GUTTER },
  next: { flex: 1 },
}));
