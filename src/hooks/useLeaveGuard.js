import { useIsFocused, useNavigation, usePathname } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { guardBrowserBack } from "@/services/browserBack.service";
import { askToConfirm } from "@/services/confirm.service";

/**
 * Asks before the screen is left, whether by a button, by Back or by the iOS swipe.
 * childPath names a screen that opens on top, which a browser's Forward may lead to.
 */
export function useLeaveGuard(shouldAsk, dialog, childPath) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const path = usePathname();

  usePreventRemove(shouldAsk, async ({ data: { action } }) => {
    // Only the browser's history resets the stack, and that has been asked about already.
    if (action.type === "RESET" || (await askToConfirm(dialog))) navigation.dispatch(action);
  });
  useEffect(
    () =>
      shouldAsk && isFocused ? guardBrowserBack([path, childPath ?? path], dialog) : undefined,
    [shouldAsk, isFocused, path, childPath, dialog],
  );
}
