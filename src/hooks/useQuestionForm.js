import { useRef, useState } from "react";
import { useSelector } from "react-redux";
import { deriveScale } from "@/domain/converter";
import { composeFromScale, composeQuestion } from "@/domain/customQuestion";
import { lengthError, MAX_NOTE_LENGTH } from "@/domain/limits";
import { goBackOr } from "@/services/navigation.service";
import { newId } from "@/store/newId";
import { saveQuestion } from "@/store/recordActions";
import { selectQuestionsById } from "@/store/selectors";
import { distancesOf, useDistanceField, useNumberField } from "./useNumberField";
import { useSavedForm } from "./useSavedForm";

const BLANK_DISTANCES = { mapUnit: "cm", realUnit: "km" };

const DISCARD_DIALOG = {
  title: "Discard your changes?",
  message: "They have not been saved.",
  action: "Discard",
};

const PLACE = { parent: "/questions", children: [] };

const useDistances = ({ mapValue, mapUnit, realValue, realUnit }) => [
  useDistanceField({ initialUnit: mapUnit, initialValue: mapValue }),
  useDistanceField({ initialUnit: realUnit, initialValue: realValue }),
];

/** The number fields that the choices call for, from the top of the form down. */
function fieldsInUse({ type, byScale, scaleForm }, { map, real, scale, keyMap, keyReal }) {
  if (!byScale) return [map, real];
  return [
    ...(scaleForm === "ratio" ? [scale] : [keyMap, keyReal]),
    type === "findMap" ? real : map,
  ];
}

function compose({ type, byScale, scaleForm }, { map, real, scale, keyMap, keyReal }) {
  if (!byScale) return composeQuestion({ type, ...distancesOf(map, real) });
  return composeFromScale({
    type,
    mapUnit: map.unit,
    realUnit: real.unit,
    ...(type === "findMap" ? { realValue: real.value } : { mapValue: map.value }),
    ...(scaleForm === "ratio"
      ? { scaleDenominator: scale.value }
      : { scaleKey: distancesOf(keyMap, keyReal) }),
  });
}

export function useQuestionForm(questionId) {
  const stored = useSelector(selectQuestionsById).get(questionId);
  const [initial] = useState(() =>
    stored?.source === "custom" ? stored : { ...BLANK_DISTANCES, type: "findScale", id: newId() },
  );
  const [chosen, setChosen] = useState({
    type: initial.type,
    given: initial.scaleGivenAs ? "scale" : "distances",
    scaleForm: initial.scaleKey ? "words" : "ratio",
  });
  const [map, real] = useDistances(initial);
  const [keyMap, keyReal] = useDistances(initial.scaleKey ?? BLANK_DISTANCES);
  const scale = useNumberField({
    limits: "wholeScale",
    initialValue: initial.scaleKey ? null : initial.scaleDenominator,
  });
  const [note, setNote] = useState(initial.note ?? "");
  const noteRef = useRef(null);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);

  const choices = { ...chosen, byScale: chosen.given === "scale" && chosen.type !== "findScale" };
  const fields = { map, real, scale, keyMap, keyReal };
  const inUse = fieldsInUse(choices, fields);
  const unread = inUse.find(({ value }) => !value);
  const composed = unread ? {} : compose(choices, fields);
  const key = inUse.includes(keyReal) && distancesOf(keyMap, keyReal);
  const { solution: keyScale, error: keyError } = key ? deriveScale(key) : {};
  // A fault between numbers shows on the last field of those that cause it.
  const fault = keyError ?? composed.error;
  const faulty = keyError ? keyReal : inUse[inUse.length - 1];
  const marked = (field) =>
    fault && hasTriedSaving && field === faulty ? { ...field, error: fault } : field;
  const noteError = lengthError(note, MAX_NOTE_LENGTH);

  const typed = Object.values(fields).map(({ text, unit }) => [text, unit]);
  const content = JSON.stringify([chosen, typed, note]);
  const [initialContent] = useState(content);
  const submit = useSavedForm({
    content,
    isChanged: content !== initialContent,
    dialog: DISCARD_DIALOG,
    place: PLACE,
    onSaved: () => goBackOr(PLACE.parent),
  });

  return {
    isNew: !initial.source,
    choices,
    /** The fields out of sight take what the question now says, in case this brings them back. */
    choose(choice) {
      const { mapValue, realValue, scaleDenominator } = composed.fields ?? {};
      for (const [field, value] of [
        [map, mapValue],
        [real, realValue],
        [scale, scaleDenominator],
      ]) {
        if (value && !inUse.includes(field)) field.setValue(value);
      }
      setChosen({ ...chosen, ...choice });
    },
    fields: { ...fields, map: marked(map), real: marked(real), keyReal: marked(keyReal) },
    note: { value: note, onChangeText: setNote, error: noteError, ref: noteRef },
    composed: { derived: keyScale, ...composed },
    /** Saves, or takes the focus to the first field that needs mending. */
    save() {
      inUse.forEach((field) => field.demand());
      setHasTriedSaving(true);
      if (fault) faulty.focus();
      else if (unread) unread.focus();
      else if (noteError) noteRef.current.focus();
      else submit(saveQuestion(initial.id, { ...composed.fields, note: note.trim() || undefined }));
    },
  };
}
