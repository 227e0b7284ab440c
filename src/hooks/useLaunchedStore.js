import { useEffect, useState } from "react";
import { deviceStorage } from "@/services/storage.service";
import { createStore } from "@/store/createStore";
import { launch } from "@/store/saving";

// React may throw a first render away. A second store would read everything again, and would
// find nothing to report where the first had repaired damage.
let unmountedStore = null;

function launchOnce() {
  if (!unmountedStore) {
    unmountedStore = createStore(deviceStorage);
    unmountedStore.dispatch(launch());
  }
  return unmountedStore;
}

/** The app's store. It starts reading in the first render, so Practice waits for no empty frame. */
export function useLaunchedStore() {
  const [store] = useState(launchOnce);
  useEffect(() => {
    unmountedStore = null;
  }, []);
  return store;
}
