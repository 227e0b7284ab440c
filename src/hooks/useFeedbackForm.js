import { useLocalSearchParams, useNavigation } from "expo-router";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useSelector } from "react-redux";
import { feedbackError } from "@/domain/feedback";
import { newId } from "@/store/newId";
import { saveFeedback } from "@/store/recordActions";
import { selectQuestionsById } from "@/store/selectors";
import { useSavedForm } from "./useSavedForm";

const DISCARD_DIALOG = {
  title: "Discard your feedback?",
  message: "What you have written has not been saved.",
  action: "Discard",
};

const PLACE = { parent: "/more", children: ["/feedback/link"] };

const newDraft = (category) => ({ id: newId(), category, text: "" });

/** The linked question is the route's `question`, which a drill or the picker sets. */
export function useFeedbackForm() {
  const navigation = useNavigation();
  const question = useSelector(selectQuestionsById).get(useLocalSearchParams().question);
  const [draft, setDraft] = useState(() => newDraft(question ? "question" : "bug"));
  // What the last Save came to: { savedId } or { isRefused }. Typing clears it.
  const [outcome, setOutcome] = useState({});
  const textRef = useRef(null);
  const text = draft.text.trim();
  const unlink = () => navigation.setParams({ question: undefined });

  const submit = useSavedForm({
    content: JSON.stringify([draft, question?.id]),
    isChanged: text !== "",
    dialog: DISCARD_DIALOG,
    place: PLACE,
    onSaved() {
      setOutcome({ savedId: draft.id });
      setDraft(newDraft("bug"));
      if (question) unlink();
      Keyboard.dismiss();
    },
  });

  const error = feedbackError(text);
  return {
    draft,
    question,
    textRef,
    error: text || outcome.isRefused ? error : null,
    savedId: outcome.savedId,
    unlink,
    change(fields) {
      setDraft({ ...draft, ...fields });
      setOutcome({});
    },
    save() {
      if (error) {
        setOutcome({ isRefused: true });
        // A field that kept the focus may have been scrolled away from.
        textRef.current.blur();
        textRef.current.focus();
        return;
      }
      submit(
        saveFeedback({ ...draft, text, questionId: question?.id, questionText: question?.prompt }),
      );
    },
  };
}
