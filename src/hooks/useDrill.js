import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { abandonSession, moveOn, submitAnswer } from "@/store/drillActions";
import { selectCurrentMistake, selectDrill } from "@/store/selectors";
import { useLeaveGuard } from "./useLeaveGuard";
import { backToPractice, goBackOr } from "@/services/navigation.service";

const QUIT_DIALOG = {
  title: "Quit this session?",
  message: "The answers you have given stay saved.",
  action: "Quit",
};

/** The drill on screen, or null where the screen was opened with no session under way. */
export function useDrill() {
  const dispatch = useDispatch();
  const { session, questions, index, attempts, isShortPool } = useSelector(selectDrill);
  const mistake = useSelector(selectCurrentMistake);
  const isActive = session?.status === "active";
  const [sessionId] = useState(isActive ? session.id : null);

  useLeaveGuard(isActive, QUIT_DIALOG, "/feedback");
  useEffect(() => {
    if (!sessionId) backToPractice();
    // However the screen goes, the session cannot be carried on.
    return () => dispatch(abandonSession(sessionId));
  }, [dispatch, sessionId]);

  if (!sessionId) return null;
  const question = questions[index];
  const showSummary = () => router.replace("/drill/summary");
  return {
    session,
    question,
    mistake,
    attempt: attempts[index],
    number: index + 1,
    isShortPool,
    submit: (value, durationMs) =>
      dispatch(submitAnswer({ questionId: question.id, value, durationMs })),
    next: () => dispatch(moveOn()) && showSummary(),
    quit: () => (isActive ? goBackOr("/practice") : showSummary()),
  };
}
