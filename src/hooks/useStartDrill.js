import { router } from "expo-router";
import { useDispatch } from "react-redux";

/** Dispatches a start action, and opens the drill only if that began a session. */
export function useStartDrill(how = "push") {
  const dispatch = useDispatch();
  return (startAction) => {
    const hasBegun = dispatch(startAction);
    if (hasBegun) router[how]("/drill");
  };
}
