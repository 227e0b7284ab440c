import { router } from "expo-router";
import { useCallback } from "react";
import { useDispatch } from "react-redux";

/** Dispatches a start action, and opens the drill only if that began a session. */
export function useStartDrill(open = router.push) {
  const dispatch = useDispatch();
  return useCallback(
    (startAction) => {
      const hasBegun = dispatch(startAction);
      if (hasBegun) open("/drill");
    },
    [dispatch, open],
  );
}
