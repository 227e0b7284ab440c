import { useCallback } from "react";
import { useDispatch } from "react-redux";
import { confirmThen } from "@/services/confirm.service";

export function useConfirmedAction(createAction, dialog) {
  const dispatch = useDispatch();
  return useCallback(
    (id) => confirmThen(dialog, () => dispatch(createAction(id))),
    [dispatch, createAction, dialog],
  );
}
