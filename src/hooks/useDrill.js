import { router } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { confirmThen } from "@/services/confirm.service";
import { backToPractice, goBackOr } from "@/services/navigation.service";
import { moveOn, moveOnToAlike, submitAnswer } from "@/store/drillActions";
import { selectCurrentMistake, selectDrill } from "@/store/selectors";
import { useLeaveGuard } from "./useLeaveGuard";
import { useStopwatch } from "./useStopwatch";

const QUIT_DIALOG = {
  title: "Quit this session?",
  message: "The answers you have given stay saved.",
  action: "Quit",
};

const PLACE = { parent: "/practice", children: ["/feedback", "/how-scale-works"] };

const showSummary = () => router.replace("/drill/summary");

/** The drill on screen, or null where the screen was opened with no session under way. */
export function useDrill() {
  const dispatch = useDispatch();
  const { session, questions, index, attempts, notice } = useSelector(selectDrill);
  const mistake = useSelector(selectCurrentMistake);
  const isActive = session?.status === "active";
  const [hasSession] = useState(isActive);

  const elapsedMs = useStopwatch();
  const shownAtMs = useRef(0);
  useEffect(() => {
    shownAtMs.current = elapsedMs();
  }, [index, elapsedMs]);

  useLeaveGuard(hasSession, PLACE, (leave, action) => {
    if (isActive) confirmThen(QUIT_DIALOG, leave);
    // A finished session is left only for its summary, which replaces it.
    else if (action.type === "REPLACE") leave();
    else showSummary();
  });
  useEffect(() => {
    if (!hasSession) backToPractice();
  }, [hasSession]);

  if (!hasSession) return null;
  const question = questions[index];
  return {
    question,
    mistake,
    attempt: attempts[index],
    number: index + 1,
    length: questions.length,
    answeredCount: attempts.length,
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
    quit: () => goBackOr(PLACE.parent),
  };
}
