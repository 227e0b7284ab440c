import { lruMemoize } from "@reduxjs/toolkit";
import { deviceStorage } from "@/services/storage.service";
import { createStore } from "./createStore";
import { launch } from "./saving";

/**
 * The one store, which starts reading at the first call. It lives outside React, because a
 * browser's Back can mount the root layout anew, and unsaved changes must outlast that.
 */
export const appStore = lruMemoize(() => {
  const store = createStore(deviceStorage);
  store.dispatch(launch());
  return store;
});
