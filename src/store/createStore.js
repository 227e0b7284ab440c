import { configureStore } from "@reduxjs/toolkit";
import { createArchive } from "@/services/archive.service";
import { drillReducer } from "./slices/drillSlice";
import { recordsReducer } from "./slices/recordsSlice";
import { storageReducer } from "./slices/storageSlice";

export const createStore = (storage) =>
  configureStore({
    reducer: { storage: storageReducer, records: recordsReducer, drill: drillReducer },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: createArchive(storage) },
        // Both checks would walk the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
