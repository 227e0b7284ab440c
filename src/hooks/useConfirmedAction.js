import { useCallback } from "react";
import { useDispatch } from "react-redux";
import { askToConfirm } from "@/services/confirm.service";

export function useConfirmedAction(createAction, dialog) {
  const dispatch = useDispatch();
  return useCallback(
    async (id) => {
      if (await askToConfirm(dialog)) dispatch(createAction(id));
    },
    [dispatch, createAction, dialog],
  );
}
