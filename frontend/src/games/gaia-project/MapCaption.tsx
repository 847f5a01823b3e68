import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/ui/AppText";
import { useAnnouncement } from "../../components/ui/useAnnouncement";
import { space } from "./colors";

/** The room that a map leaves under its drawing for one line. */
export const CAPTION_HEIGHT = 20;

/** A line at the foot of the map. More lines grow upward over it, so that the map stays still. */
export function MapCaption({ hint, clashes }: { hint?: string; clashes: string }): ReactNode {
  useAnnouncement(clashes);
  if (!clashes && !hint) return null;
  return (
    <AppText
      key={clashes}
      role={clashes ? "alert" : undefined}
      variant={clashes ? "tag" : "caption"}
      style={[styles.caption, clashes !== "" && styles.clash]}
    >
      {clashes || hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: 2,
    paddingHorizontal: 8,
    textAlign: "center",
    color: space.caption,
    pointerEvents: "none",
  },
  clash: { color: space.void, backgroundColor: space.clash },
});
