import { useDispatch } from "react-redux";
import { confirmThen } from "@/services/confirm.service";

export function useConfirmedAction(createAction, dialog) {
  const dispatch = useDispatch();
  return (id) => confirmThen(dialog, () => dispatch(createAction(id)));
}
