import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { shallowEqual, useSelector, useStore } from "react-redux";
import { watchOtherTabs } from "@/services/otherTabs.service";
import { warnBeforeUnload } from "@/services/unload.service";
import { catchUpWithOtherTabs, launch, writeUnsaved } from "@/store/saving";
import {
  damageAcknowledged,
  savingTurnedOff,
  selectStorageStatus,
  selectUnsaved,
} from "@/store/slices/storageSlice";

SplashScreen.preventAutoHideAsync();

/** Reports on storage. For the root layout only. */
export function useStorage() {
  const { dispatch, getState } = useStore();
  const status = useSelector(selectStorageStatus, shallowEqual);

  useEffect(() => {
    if (status.phase !== "loading") SplashScreen.hide();
    if (status.phase !== "ready") return undefined;
    return watchOtherTabs(() => dispatch(catchUpWithOtherTabs()));
  }, [dispatch, status.phase]);

  useEffect(() => warnBeforeUnload(() => selectUnsaved(getState()).length > 0), [getState]);

  return {
    ...status,
    retryRead: () => dispatch(launch()),
    retryWrite: () => dispatch(writeUnsaved()),
    turnSavingOff: () => dispatch(savingTurnedOff()),
    dismissDamage: () => dispatch(damageAcknowledged()),
  };
}
