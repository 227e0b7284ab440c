import { router } from "expo-router";
import { useDispatch } from "react-redux";

/** Dispatches a start action, and opens the drill only if that began a session. */
export function useStartDrill(open = router.push) {
  const dispatch = useDispatch();
  return (startAction) => dispatch(startAction) && open("/drill");
}
