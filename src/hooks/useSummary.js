import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { isEarned } from "@/domain/session";
import { startRedo } from "@/store/startActions";
import { selectDrill, selectQuestionsById } from "@/store/selectors";
import { backToPractice } from "@/services/navigation.service";
import { useStartDrill } from "./useStartDrill";

/** The session just completed, or null where there is none. */
export function useSummary() {
  // Held, so that starting a retry does not change the screen as it leaves.
  const [{ session, questions, attempts, sessionMs }] = useState(useSelector(selectDrill));
  const existing = useSelector(selectQuestionsById);
  const start = useStartDrill("replace");
  const isCompleted = session?.status === "completed";

  useEffect(() => {
    if (!isCompleted) backToPractice();
  }, [isCompleted]);
  if (!isCompleted) return null;

  const retryItems = attempts
    .map((attempt, index) => ({
      id: attempt.id,
      attempt,
      question: questions[index],
      isDeleted: !existing.has(attempt.questionId),
    }))
    .filter(({ attempt }) => !isEarned(attempt));
  const retryIds = [...new Set(retryItems.map(({ question }) => question.id))];
  return {
    session,
    retryItems,
    durationMs: sessionMs,
    retry: () => start(startRedo(retryIds, session.typeFilter)),
  };
}
