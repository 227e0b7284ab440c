import { useIsFocused, useNavigation, usePathname } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { guardBrowserBack } from "@/services/browserBack.service";
import { goBackOr } from "@/services/navigation.service";

/**
 * Steps in before the screen is left, whether by a button, by Back or by the iOS swipe:
 * onAttempt(leave, action) calls leave to let it happen. `place` is a constant with the paths
 * of the screen's `parent`, and of any `children` that open on top of it.
 */
export function useLeaveGuard(isGuarded, place, onAttempt) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const path = usePathname();

  usePreventRemove(isGuarded, ({ data: { action } }) =>
    onAttempt(() => navigation.dispatch(action), action),
  );
  useEffect(() => {
    if (!isGuarded || !isFocused) return undefined;
    return guardBrowserBack([path, ...place.children], () => goBackOr(place.parent));
  }, [isGuarded, isFocused, path, place]);
}
