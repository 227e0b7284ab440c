import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useSelector, useStore } from "react-redux";
import { startRedo } from "@/store/drillActions";
import { selectDrill, selectQuestionsById } from "@/store/selectors";
import { backToPractice } from "@/services/navigation.service";
import { useStartDrill } from "./useStartDrill";

/** The session just completed, or null where there is none. */
export function useSummary() {
  const store = useStore();
  // Held, so that starting a retry does not change the screen as it leaves.
  const [{ session, questions, attempts }] = useState(() => selectDrill(store.getState()));
  const existing = useSelector(selectQuestionsById);
  const start = useStartDrill(router.replace);
  const isCompleted = session?.status === "completed";

  useEffect(() => {
    if (!isCompleted) backToPractice();
  }, [isCompleted]);
  if (!isCompleted) return null;

  const wrongItems = attempts
    .map(({ questionId, answeredValue, correct }, index) => ({
      id: questionId,
      question: questions[index],
      isDeleted: !existing.has(questionId),
      answeredValue,
      correct,
    }))
    .filter(({ correct }) => !correct);
  const wrongIds = wrongItems.map(({ id }) => id);
  return {
    session,
    wrongItems,
    durationMs: attempts.reduce((total, { durationMs }) => total + durationMs, 0),
    retry: () => start(startRedo(wrongIds, session.typeFilter)),
  };
}
