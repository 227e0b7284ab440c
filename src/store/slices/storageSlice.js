import { createSlice } from "@reduxjs/toolkit";
import { overruleEdits } from "@/domain/records/edits";

const storageSlice = createSlice({
  name: "storage",
  initialState: {
    // "loading", "ready", "unreadable" or "savingOff"
    phase: "loading",
    unsaved: [],
    isWriting: false,
    writeFailed: false,
    isFull: false,
    wasRefused: false,
    // null, "missing", "found" or "keptAside"
    damage: null,
  },
  reducers: {
    recordsRead(state, { payload: { unsaved, damaged } }) {
      state.phase = "ready";
      state.unsaved = unsaved;
      if (damaged.length === 0) return;
      state.damage = damaged.some(({ text }) => text === null) ? "missing" : "found";
    },
    launchFailed(state) {
      if (state.phase === "loading") state.phase = "unreadable";
    },
    savingTurnedOff(state) {
      state.phase = "savingOff";
    },
    changeMade(state, { payload: change }) {
      state.unsaved.push(change);
      state.wasRefused = false;
    },
    changeRefused(state) {
      state.wasRefused = true;
    },
    writingStarted(state) {
      state.isWriting = true;
    },
    /** Only a deletion can be written ahead of its turn. */
    changeWritten(state, { payload: { id, edits } }) {
      const position = state.unsaved.findIndex((change) => change.id === id);
      for (const earlier of state.unsaved.slice(0, position)) {
        earlier.edits = overruleEdits(earlier.edits, edits);
      }
      state.unsaved.splice(position, 1);
    },
    writingEnded(state, { payload: { failed, isFull = false } }) {
      state.isWriting = false;
      state.writeFailed = failed;
      state.isFull = isFull;
    },
    damageRepaired(state) {
      if (state.damage === "found") state.damage = "keptAside";
    },
    damageAcknowledged(state) {
      state.damage = null;
    },
  },
});

export const {
  recordsRead,
  launchFailed,
  savingTurnedOff,
  changeMade,
  changeRefused,
  writingStarted,
  changeWritten,
  writingEnded,
  damageRepaired,
  damageAcknowledged,
} = storageSlice.actions;

export const storageReducer = storageSlice.reducer;

export const selectUnsaved = (state) => state.storage.unsaved;
export const selectIsSavingOff = (state) => state.storage.phase === "savingOff";

/** True when a form has nothing left to wait for. */
export const selectIsAllSaved = (state) =>
  selectIsSavingOff(state) || (selectUnsaved(state).length === 0 && !state.storage.wasRefused);

export function selectStorageStatus(state) {
  const { phase, writeFailed, isFull, wasRefused, damage } = state.storage;
  return { phase, writeFailed, isFull, wasRefused, damage, isSavingOff: selectIsSavingOff(state) };
}
