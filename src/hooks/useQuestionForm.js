import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { composeQuestion } from "@/domain/customQuestion";
import { lengthError, MAX_NOTE_LENGTH } from "@/domain/limits";
import { formatAnswer } from "@/domain/solve";
import { newId } from "@/store/newId";
import { saveQuestion } from "@/store/recordActions";
import { selectQuestionsById } from "@/store/selectors";
import { goBackOr } from "@/services/navigation.service";
import { useLeaveGuard } from "./useLeaveGuard";
import { distancesOf, useDistanceField } from "./useNumberField";
import { useSaving } from "./useSaving";

const BLANK_QUESTION = { type: "findScale", mapUnit: "cm", realUnit: "km" };

const DISCARD_DIALOG = {
  title: "Discard your changes?",
  message: "This question has not been saved.",
  action: "Discard",
};

export function useQuestionForm(questionId) {
  const dispatch = useDispatch();
  const stored = useSelector(selectQuestionsById).get(questionId);
  const [initial] = useState(() =>
    stored?.source === "custom" ? stored : { ...BLANK_QUESTION, id: newId() },
  );
  const [type, setType] = useState(initial.type);
  const [note, setNote] = useState(initial.note ?? "");
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const map = useDistanceField({ initialUnit: initial.mapUnit, initialValue: initial.mapValue });
  const real = useDistanceField({ initialUnit: initial.realUnit, initialValue: initial.realValue });

  const content = JSON.stringify([type, map.text, map.unit, real.text, real.unit, note]);
  const [initialContent] = useState(content);
  const { isSubmitted, markSubmitted } = useSaving(content, () => goBackOr("/questions"));
  useLeaveGuard(content !== initialContent && !isSubmitted, DISCARD_DIALOG);

  const distances = distancesOf(map, real);
  const composed = distances && composeQuestion({ type, ...distances });
  const noteError = lengthError(note, MAX_NOTE_LENGTH);

  return {
    isNew: !initial.source,
    type,
    setType,
    map,
    real,
    note,
    setNote,
    noteError,
    scale: composed?.derived && formatAnswer(composed.derived),
    prompt: composed?.fields?.prompt,
    scaleError: hasTriedSaving ? composed?.error : null,
    /** Gives the name of the field that blocks the save, or null. */
    save() {
      map.demand();
      real.demand();
      setHasTriedSaving(true);
      if (!map.value) return "map";
      if (!composed?.fields) return "real";
      if (noteError) return "note";
      dispatch(saveQuestion(initial.id, { ...composed.fields, note: note.trim() || undefined }));
      markSubmitted();
      return null;
    },
  };
}
