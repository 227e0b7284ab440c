import { applyEdits, isDeletion, putRecord, rebaseEdits } from "@/domain/records/edits";
import { isValidEdit } from "@/domain/records/shapes";
import { whileOtherTabsWait } from "@/services/otherTabs.service";
import { meansStorageIsFull } from "@/services/storageErrors";
import { newId } from "./newId";
import { selectSessions } from "./selectors";
import {
  changeMade,
  changeRefused,
  changeWritten,
  damageRepaired,
  launchFailed,
  recordsRead,
  selectIsSavingOff,
  selectUnsaved,
  writingEnded,
  writingStarted,
} from "./slices/storageSlice";

/** Takes in what storage holds now, with this copy's unsaved changes on top. */
const readStorage = () => async (dispatch, getState, archive) => {
  const fresh = await archive.read();
  if (!fresh) return;
  const unsaved = selectUnsaved(getState()).map(({ id, edits }) => ({
    id,
    edits: rebaseEdits(edits, fresh.earlier, fresh.records),
  }));
  const records = unsaved.reduce((result, { edits }) => applyEdits(result, edits), fresh.records);
  dispatch(recordsRead({ records, unsaved, damaged: fresh.damaged }));
};

/** Writes the oldest waiting change or, if that fails, a deletion, which needs no room. */
const writeOne = () => async (dispatch, getState, archive) => {
  await dispatch(readStorage());
  try {
    if (await archive.repair()) dispatch(damageRepaired());
    await archive.settle();
    const [change] = selectUnsaved(getState());
    if (!change) return;
    await archive.write(change);
    dispatch(changeWritten(change));
  } catch (error) {
    const deletion = selectUnsaved(getState()).find(({ edits }) => isDeletion(edits));
    if (!deletion) throw error;
    await archive.erase(deletion);
    dispatch(changeWritten(deletion));
  }
};

const writeNext = () => (dispatch) => whileOtherTabsWait(() => dispatch(writeOne()));

/** The archive's queue: one task, then the waiting changes. After a failure they wait for the next. */
const runQueue = (task) => async (dispatch, getState) => {
  if (getState().storage.isWriting || selectIsSavingOff(getState())) return;
  dispatch(writingStarted());
  try {
    await dispatch(task);
    while (selectUnsaved(getState()).length > 0) await dispatch(writeNext());
    dispatch(writingEnded({ failed: false }));
  } catch (error) {
    dispatch(writingEnded({ failed: true, isFull: meansStorageIsFull(error) }));
  }
};

export const writeUnsaved = () => runQueue(writeNext());

export const catchUpWithOtherTabs = () => runQueue(readStorage());

/** Shows the edits at once and stores them all or none. It refuses what would not load again. */
export const commit = (edits) => (dispatch) => {
  if (!edits.every(isValidEdit)) {
    dispatch(changeRefused());
    return;
  }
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
