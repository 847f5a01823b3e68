import { encodeShare, type Game, type Setup } from "@randomizer/engine";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSpace } from "../../components/result/cells";
import { ComponentSheet } from "../../components/result/ComponentSheet";
import { Notes } from "../../components/result/Notes";
import { ResultContext } from "../../components/result/resultContext";
import { IconButton } from "../../components/ui/IconButton";
import { useOverlay } from "../../components/ui/Overlay";
import { Pill } from "../../components/ui/Pill";
import { useAnnouncement } from "../../components/ui/useAnnouncement";
import { MapStep } from "../../games";
import { seatNamesFor } from "../../i18n/seatNames";
import { useWords } from "../../i18n/words";
import { Footer } from "../../shell/Footer";
import { PlayedButton } from "../../shell/PlayedButton";
import { Screen } from "../../shell/Screen";
import { setPreference, walkPlace } from "../../store/preferences";
import { useEntry } from "../../store/storage/entries";
import { themedStyles } from "../../theme/theme";
import { StepContent } from "./StepContent";
import { StepList } from "./StepList";
import { stepsOf } from "./steps";
import { useKeptAwake } from "./useKeptAwake";

const MAX_CONTENT_WIDTH = 860;
/** A phone on its side has no height to spare, so its buttons stand in a rail beside the step. */
const SHORT_HEIGHT = 480;
const RAIL_WIDTH = 104;

/** Takes the table through a setup step by step. It changes nothing but its own place. */
export function Walk({
  game,
  setup,
}: {
  game: Game;
  setup: Setup & { names?: string[] };
}): ReactNode {
  const words = useWords();
  const { t } = words;
  const styles = useStyles();
  const navigation = useNavigation();
  const { open } = useOverlay();
  const { left, right } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isShort = window.height < SHORT_HEIGHT && window.width > window.height;
  const room = window.width - left - right - (isShort ? RAIL_WIDTH : 0);
  const width = Math.min(room, MAX_CONTENT_WIDTH);
  const space = useSpace(width, true);
  useKeptAwake();

  const seatNames = seatNamesFor(setup, words);
  const steps = stepsOf(game, setup, seatNames, words);
  const token = encodeShare(setup);
  const place = useEntry(walkPlace(game.id));
  const index = place.token === token ? Math.min(place.step, steps.length - 1) : 0;
  const goTo = (step: number): void => setPreference(walkPlace(game.id), { token, step });
  const step = steps[index];
  const progress = t("walk.step", { step: index + 1, total: steps.length });
  useAnnouncement(step && [step.name, ...(step.kind === "tile" ? step.tile.facts : [])].join(". "));
  if (!step) return null;

  function finish(): void {
    navigation.goBack();
    goTo(0);
  }

  const isLast = index === steps.length - 1;
  const isMap = step.kind === "tile" || step.kind === "map";
  const firstTile = steps.findIndex(({ kind }) => kind === "tile");
  const listButton = (
    <IconButton
      icon="format-list-numbered"
      label={t("walk.steps")}
      onPress={() => open(<StepList steps={steps} current={index} onPick={goTo} />)}
    />
  );
  const buttons = (
    <>
      <IconButton
        outlined
        icon="chevron-left"
        label={t("walk.previous")}
        disabled={index === 0}
        onPress={() => goTo(index - 1)}
      />
      <Pill
        main
        controlId={isLast ? "done" : "next"}
        label={t(isLast ? "app.done" : "walk.next")}
        onPress={isLast ? finish : () => goTo(index + 1)}
        style={isShort ? styles.nextInRail : styles.next}
      />
    </>
  );
  return (
    <Screen title={step.name} subtitle={progress} action={listButton} hasFooter>
      <View aria-hidden style={styles.track}>
        <View style={[styles.progress, { width: `${(100 * (index + 1)) / steps.length}%` }]} />
      </View>
      <View style={styles.body}>
        <ResultContext
          value={{ game, onSelect: (shown) => open(<ComponentSheet game={game} shown={shown} />) }}
        >
          {/* The key starts each step at its top. The map's steps share one drawing. */}
          <ScrollView
            key={isMap ? "map" : index}
            testID="step"
            tabIndex={0}
            contentContainerStyle={styles.page}
          >
            {isMap ? (
              <MapStep
                setup={setup}
                current={step.kind === "tile" ? step.tile : undefined}
                onTapTile={(tile) => goTo(firstTile + tile)}
              >
                {step.kind === "map" && <Notes notes={step.notes} isOpen isLarge />}
              </MapStep>
            ) : (
              <View style={[styles.content, { width }]}>
                <StepContent step={step} context={{ space, words, seatNames, changes: [] }} />
                {isLast && (
                  <View style={styles.played}>
                    <PlayedButton game={game} setup={setup} />
                  </View>
                )}
              </View>
            )}
          </ScrollView>
        </ResultContext>
        {isShort && <View style={styles.rail}>{buttons}</View>}
      </View>
      <Footer>{!isShort && buttons}</Footer>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { zIndex: 1, height: 3, backgroundColor: colors.hairline },
  progress: { height: 3, backgroundColor: colors.primary },
  page: { flexGrow: 1 },
  content: { flexGrow: 1, alignSelf: "center", paddingVertical: 14 },
  played: { marginTop: "auto", paddingTop: 8, alignItems: "center" },
  body: { flex: 1, flexDirection: "row" },
  rail: {
    width: RAIL_WIDTH,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 12,
    padding: 8,
    backgroundColor: colors.panel,
  },
  next: { flex: 1 },
  nextInRail: { alignSelf: "stretch", paddingHorizontal: 4 },
}));
