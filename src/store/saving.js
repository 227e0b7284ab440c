import { applyEdits, putRecord } from "@/domain/records/edits";
import { newId } from "./newId";
import { selectSessions } from "./selectors";
import {
  changeMade,
  changeWritten,
  launchFailed,
  recordsRead,
  writingEnded,
  writingStarted,
} from "./slices/storageSlice";

/** Takes in what storage holds now, with this copy's unsaved changes on top. */
export const readStorage = () => async (dispatch, getState, archive) => {
  const fresh = await archive.read();
  if (!fresh) return;
  const unsavedEdits = getState().storage.unsaved.flatMap((change) => change.edits);
  dispatch(recordsRead({ ...fresh, records: applyEdits(fresh.records, unsavedEdits) }));
};

/** Writes the waiting changes in order. After a failure they wait for the next call. */
export const writeUnsaved = () => async (dispatch, getState, archive) => {
  if (getState().storage.isWriting) return;
  dispatch(writingStarted());
  try {
    await dispatch(readStorage());
    await archive.settle();
    while (getState().storage.unsaved.length > 0) {
      await archive.write(getState().storage.unsaved[0]);
      dispatch(changeWritten());
    }
    dispatch(writingEnded({ failed: false }));
  } catch {
    dispatch(writingEnded({ failed: true }));
  }
};

/** Shows the edits at once and stores them all or none. */
export const commit = (edits) => (dispatch) => {
  dispatch(changeMade({ id: newId(), edits }));
  dispatch(writeUnsaved());
};

export const launch = () => async (dispatch, getState) => {
  try {
    await dispatch(readStorage());
  } catch {
    dispatch(launchFailed());
    return;
  }
  for (const session of selectSessions(getState())) {
    if (session.status !== "active") continue;
    dispatch(commit([putRecord("sessions", { ...session, status: "abandoned" })]));
  }
  await dispatch(writeUnsaved());
};
