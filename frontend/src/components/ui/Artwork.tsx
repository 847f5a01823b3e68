import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import { View } from "react-native";
import { artUrl } from "../../api/addresses";
import { themedStyles } from "../../theme/theme";
import { Icon } from "./Icon";
import { loadAhead, Picture } from "./Picture";

/** Rises each time that the server is reached. Pictures that failed then try again. */
export const ReachedServerContext = createContext(0);

interface Props {
  path?: string;
  size?: number;
}

/** A cover or emblem. Its name always stands beside it, so it has no label of its own. */
export function Artwork({ path, size = 44 }: Props): ReactNode {
  const [failedPath, setFailedPath] = useState<string>();
  if (!path || path === failedPath) {
    return <Placeholder size={size} onRetry={() => setFailedPath(undefined)} />;
  }
  return <Picture url={artUrl(path)} size={size} onError={() => setFailedPath(path)} />;
}

/** Has these pictures ready for as long as the caller is mounted. */
export function useArtworkAhead(paths: readonly string[]): void {
  const isReachable = useContext(ReachedServerContext) > 0;
  useEffect(() => (isReachable ? loadAhead(paths.map(artUrl)) : undefined), [paths, isReachable]);
}

function Placeholder({ size, onRetry }: { size: number; onRetry: () => void }): ReactNode {
  const styles = useStyles();
  const timesReached = useContext(ReachedServerContext);
  const [timesAtFailure] = useState(timesReached);
  useEffect(() => {
    if (timesReached > timesAtFailure) onRetry();
  }, [timesReached, timesAtFailure, onRetry]);
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Icon name="casino" tone="outline" size={20} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    backgroundColor: colors.inset,
  },
}));
