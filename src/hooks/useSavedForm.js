import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { confirmThen } from "@/services/confirm.service";
import { selectIsAllSaved } from "@/store/slices/storageSlice";
import { useLeaveGuard } from "./useLeaveGuard";

/**
 * Holds a form open until its record is in storage, however many tries that takes, and asks
 * before unsaved typing is left. content is a string of all that was typed: typing on after
 * Save cancels onSaved. Gives a function that dispatches a save from recordActions.
 */
export function useSavedForm({ content, isChanged, onSaved, dialog, place }) {
  const dispatch = useDispatch();
  const [submitted, setSubmitted] = useState(null);
  const isAllSaved = useSelector(selectIsAllSaved);
  const isSubmitted = submitted === content;

  // Discard also takes back a Save that is still waiting for storage.
  const undo = useRef(null);
  useEffect(() => {
    if (isAllSaved) undo.current = null;
  });
  useLeaveGuard(isChanged && !isSubmitted, place, (leave) =>
    confirmThen(dialog, () => {
      if (undo.current) dispatch(undo.current);
      leave();
    }),
  );

  const finish = useEffectEvent(onSaved);
  const isSaved = isAllSaved && isSubmitted;
  useEffect(() => {
    if (isSaved) finish();
  }, [isSaved]);

  return (saveAction) => {
    const takeBack = dispatch(saveAction);
    if (!undo.current) undo.current = takeBack;
    setSubmitted(content);
  };
}
