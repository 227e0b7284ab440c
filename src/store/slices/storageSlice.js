import { createSlice } from "@reduxjs/toolkit";

const storageSlice = createSlice({
  name: "storage",
  initialState: {
    phase: "loading",
    unsaved: [],
    isWriting: false,
    writeFailed: false,
    foundDamage: false,
  },
  reducers: {
    recordsRead(state, { payload }) {
      state.phase = "ready";
      state.foundDamage ||= payload.isDamaged;
    },
    launchFailed(state) {
      state.phase = "unreadable";
    },
    changeMade(state, { payload: change }) {
      state.unsaved.push(change);
    },
    writingStarted(state) {
      state.isWriting = true;
    },
    changeWritten(state) {
      state.unsaved.shift();
    },
    writingEnded(state, { payload: { failed } }) {
      state.isWriting = false;
      state.writeFailed = failed;
    },
    damageAcknowledged(state) {
      state.foundDamage = false;
    },
  },
});

export const {
  recordsRead,
  launchFailed,
  changeMade,
  writingStarted,
  changeWritten,
  writingEnded,
  damageAcknowledged,
} = storageSlice.actions;

export const storageReducer = storageSlice.reducer;

export const selectStorageStatus = ({ storage: { phase, writeFailed, foundDamage } }) => ({
  phase,
  writeFailed,
  foundDamage,
});
export const selectIsAllSaved = (state) => state.storage.unsaved.length === 0;
