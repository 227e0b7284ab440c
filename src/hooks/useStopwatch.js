import { useEffect, useRef } from "react";
import { AppState } from "react-native";

const elapsed = ({ bankedMs, runningSince }) =>
  bankedMs + (runningSince === null ? 0 : performance.now() - runningSince);

/** Gives a function for the time spent in the foreground since mount. Clock changes do not move it. */
export function useStopwatch() {
  const watch = useRef({ bankedMs: 0, runningSince: null });

  useEffect(() => {
    const follow = (appState) => {
      watch.current = {
        bankedMs: elapsed(watch.current),
        runningSince: appState === "active" ? performance.now() : null,
      };
    };
    follow("active");
    const listener = AppState.addEventListener("change", follow);
    return () => listener.remove();
  }, []);

  return () => elapsed(watch.current);
}
