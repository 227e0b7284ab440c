import { router } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { backToPractice, goBackOr } from "@/services/navigation.service";
import { abandonSession, moveOn, moveOnToAlike, submitAnswer } from "@/store/drillActions";
import { selectCurrentMistake, selectDrill } from "@/store/selectors";
import { useLeaveGuard } from "./useLeaveGuard";
import { useStopwatch } from "./useStopwatch";

const QUIT_DIALOG = {
  title: "Quit this session?",
  message: "The answers you have given stay saved.",
  action: "Quit",
};

const CHILD_PATHS = ["/feedback", "/how-scale-works"];

const showSummary = () => router.replace("/drill/summary");

/** The drill on screen, or null where the screen was opened with no session under way. */
export function useDrill() {
  const dispatch = useDispatch();
  const { session, questions, index, attempts, notice } = useSelector(selectDrill);
  const mistake = useSelector(selectCurrentMistake);
  const isActive = session?.status === "active";
  const [sessionId] = useState(isActive ? session.id : null);

  const elapsedMs = useStopwatch();
  const shownAtMs = useRef(0);
  useEffect(() => {
    shownAtMs.current = elapsedMs();
  }, [index, elapsedMs]);

  useLeaveGuard(Boolean(sessionId), {
    ...(isActive ? { dialog: QUIT_DIALOG } : { instead: showSummary }),
    childPaths: CHILD_PATHS,
  });
  useEffect(() => {
    if (!sessionId) backToPractice();
    // However the screen goes, the session cannot be carried on.
    return () => dispatch(abandonSession(sessionId));
  }, [dispatch, sessionId]);

  if (!sessionId) return null;
  const question = questions[index];
  return {
    session,
    question,
    mistake,
    attempt: attempts[index],
    number: index + 1,
    notice: index === 0 ? notice : null,
    submit(value, helpStep) {
      const sessionMs = elapsedMs();
      const durationMs = sessionMs - shownAtMs.current;
      dispatch(submitAnswer({ questionId: question.id, value, helpStep, durationMs, sessionMs }));
    },
    next() {
      const wasLast = dispatch(moveOn());
      if (wasLast) showSummary();
    },
    tryAlike: () => dispatch(moveOnToAlike()),
    quit: () => (isActive ? goBackOr("/practice") : showSummary()),
  };
}
