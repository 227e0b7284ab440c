import { applyEdits, NO_RECORDS } from "@/domain/records/edits";
import { changeMade, recordsRead } from "./storageSlice";

// Not createSlice: Immer would walk and freeze the whole history at launch.
export function recordsReducer(records = NO_RECORDS, action) {
  if (recordsRead.match(action)) return action.payload.records;
  if (changeMade.match(action)) return applyEdits(records, action.payload.edits);
  return records;
}
