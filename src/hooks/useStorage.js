import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { watchOtherTabs } from "@/services/otherTabs.service";
import { launch, readStorage, writeUnsaved } from "@/store/saving";
import { damageAcknowledged, selectStorageStatus } from "@/store/slices/storageSlice";

SplashScreen.preventAutoHideAsync();

/** Reports on storage. For the root layout only. */
export function useStorage() {
  const dispatch = useDispatch();
  const status = useSelector(selectStorageStatus, shallowEqual);

  useEffect(() => {
    if (status.phase !== "loading") SplashScreen.hide();
    if (status.phase !== "ready") return undefined;
    // If this read fails, the next write repeats it and reports the failure.
    return watchOtherTabs(() => dispatch(readStorage()).catch(() => {}));
  }, [dispatch, status.phase]);

  return {
    ...status,
    retryRead: () => dispatch(launch()),
    retryWrite: () => dispatch(writeUnsaved()),
    dismissDamage: () => dispatch(damageAcknowledged()),
  };
}
