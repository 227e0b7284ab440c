import { useIsFocused, useNavigation, usePathname } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent } from "react";
import { guardBrowserBack } from "@/services/browserBack.service";
import { confirmThen } from "@/services/confirm.service";

/**
 * Steps in before the screen is left, whether by a button, by Back or by the iOS swipe.
 * It shows `dialog`, and calls `onLeave` if that is confirmed, or it goes somewhere `instead`.
 * childPaths name the screens that open on top, which a browser's Forward may lead to.
 */
export function useLeaveGuard(isGuarded, { dialog, onLeave, instead, childPaths }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const path = usePathname();

  function attempt(leave) {
    if (instead) return;
    confirmThen(dialog, () => {
      onLeave?.();
      leave();
    });
  }

  usePreventRemove(isGuarded, ({ data: { action } }) => {
    const leave = () => navigation.dispatch(action);
    // Only the browser's history resets the stack, and that has been dealt with already.
    if (action.type === "RESET" || (instead && action.type === "REPLACE")) leave();
    else if (instead) instead();
    else attempt(leave);
  });

  const onAttempt = useEffectEvent(attempt);
  useEffect(() => {
    if (!isGuarded || !isFocused) return undefined;
    const paths = [path, ...(childPaths ?? [])];
    return guardBrowserBack({ paths, attempt: (leave) => onAttempt(leave), onStay: instead });
  }, [isGuarded, isFocused, path, childPaths, instead]);
}
