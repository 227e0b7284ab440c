import { useEffect, useEffectEvent, useState } from "react";
import { useSelector } from "react-redux";
import { selectIsAllSaved } from "@/store/slices/storageSlice";

/**
 * Holds a form open until its record is in storage, however many tries that takes.
 * content is a string of all that was typed: typing on after Save cancels onSaved.
 */
export function useSaving(content, onSaved) {
  const [submitted, setSubmitted] = useState(null);
  const isAllSaved = useSelector(selectIsAllSaved);
  const isSaved = isAllSaved && submitted === content;

  const finish = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) finish();
  }, [isSaved]);

  return { isSubmitted: submitted === content, markSubmitted: () => setSubmitted(content) };
}
