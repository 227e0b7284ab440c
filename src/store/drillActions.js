import bank from "@/data/bank.json";
import { drawAlike } from "@/domain/drawing";
import { isCorrect } from "@/domain/grading";
import { mistakeAfter } from "@/domain/mistakes";
import { putRecord } from "@/domain/records/edits";
import { endSession, sessionAfter } from "@/domain/session";
import { solveQuestion } from "@/domain/solve";
import { newId } from "./newId";
import { now } from "./now";
import { commit } from "./saving";
import {
  selectDrill,
  selectMistakes,
  selectQuestionsById,
  selectResetId,
  selectTimesAnswered,
} from "./selectors";
import {
  answerGraded,
  drillAbandoned,
  nextQuestionShown,
  questionAdded,
} from "./slices/drillSlice";

/** `helpStep` is the step that help had reached, if it was asked for. It is not stored. */
export const submitAnswer =
  ({ questionId, value, helpStep, durationMs, sessionMs }) =>
  (dispatch, getState) => {
    const state = getState();
    const { session, questions, index, attempts } = selectDrill(state);
    const question = questions[index];
    if (question?.id !== questionId || attempts[index] || session.status === "abandoned") return;

    const correct = isCorrect(solveQuestion(question), value);
    const attempt = {
      id: newId(),
      questionId,
      sessionId: session.id,
      type: question.type,
      answeredValue: value,
      correct,
      ...(correct && helpStep && { helped: true }),
      answeredAt: now(),
      durationMs: Math.max(0, Math.round(durationMs)),
      resetId: selectResetId(state),
    };
    const counted = sessionAfter({ ...session, length: questions.length }, attempt);
    const edits = [putRecord("attempts", attempt), putRecord("sessions", counted)];
    const mistake = mistakeAfter(selectMistakes(state), attempt);
    // Another browser tab may have deleted the question since the session began.
    if (mistake && selectQuestionsById(state).has(questionId)) {
      edits.push(putRecord("mistakes", mistake));
    }
    dispatch(answerGraded({ session: counted, attempt: { ...attempt, helpStep }, sessionMs }));
    dispatch(commit(edits));
  };

const isAtVerdict = ({ index, attempts }) => Boolean(attempts[index]);

/** Moves past a verdict, and never past an unanswered question. True if it was the last one. */
export const moveOn = () => (dispatch, getState) => {
  const drill = selectDrill(getState());
  if (!isAtVerdict(drill)) return false;
  if (drill.session.status === "active") dispatch(nextQuestionShown());
  return drill.session.status === "completed";
};

/** Moves on to a question like the one just graded, which joins the session. */
export const moveOnToAlike = () => (dispatch, getState) => {
  const drill = selectDrill(getState());
  if (!isAtVerdict(drill)) return;
  const { questions, index } = drill;
  const timesAnswered = selectTimesAnswered(getState());
  const unused = bank.filter(({ id }) => !questions.some((used) => used.id === id));
  const question =
    drawAlike(questions[index], unused, timesAnswered) ??
    drawAlike(questions[index], bank, timesAnswered);
  dispatch(questionAdded(question));
};

export const abandonSession = () => (dispatch, getState) => {
  const { session } = selectDrill(getState());
  if (session?.status !== "active") return;
  const abandoned = endSession(session, "abandoned", now());
  dispatch(drillAbandoned(abandoned));
  if (session.answeredCount > 0) dispatch(commit([putRecord("sessions", abandoned)]));
};
