import { useState } from "react";
import { Keyboard } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { feedbackError } from "@/domain/feedback";
import { newId } from "@/store/newId";
import { saveFeedback } from "@/store/recordActions";
import { selectQuestionsById } from "@/store/selectors";
import { useLeaveGuard } from "./useLeaveGuard";
import { useSaving } from "./useSaving";

const DISCARD_DIALOG = {
  title: "Discard your feedback?",
  message: "What you have written has not been saved.",
  action: "Discard",
};

const newDraft = (questionId) => ({
  id: newId(),
  category: questionId ? "question" : "bug",
  text: "",
  questionId,
});

export function useFeedbackForm(linkedId) {
  const dispatch = useDispatch();
  const questions = useSelector(selectQuestionsById);
  const [draft, setDraft] = useState(() => newDraft(questions.get(linkedId)?.id));
  const [outcome, setOutcome] = useState(null);
  const text = draft.text.trim();

  const { isSubmitted, markSubmitted } = useSaving(JSON.stringify(draft), () => {
    setDraft(newDraft());
    setOutcome("saved");
    Keyboard.dismiss();
  });
  useLeaveGuard(text !== "" && !isSubmitted, DISCARD_DIALOG);

  const error = feedbackError(text);
  return {
    draft,
    question: questions.get(draft.questionId),
    error: text || outcome === "refused" ? error : null,
    wasJustSaved: outcome === "saved",
    change(fields) {
      setDraft({ ...draft, ...fields });
      setOutcome(null);
    },
    save() {
      // The second tap of a double tap finds the form already cleared.
      if (outcome === "saved") return;
      if (error) {
        setOutcome("refused");
        return;
      }
      dispatch(saveFeedback({ ...draft, text }));
      markSubmitted();
    },
  };
}
