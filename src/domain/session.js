import { pluralise } from "./format";

export const SESSION_LENGTHS = [5, 10, 20];
export const DEFAULT_SESSION_LENGTH = 10;
export const LONGEST_REDO = 20;

export const shortPoolNotice = (poolSize, length) =>
  poolSize < length
    ? `This session uses the whole pool: ${pluralise(poolSize, "question")}.`
    : null;

export const longRedoNotice = (count) =>
  count > LONGEST_REDO
    ? `This session takes ${LONGEST_REDO} of the ${count}: the ones you tried longest ago.`
    : null;

export const endSession = (session, status, now) => ({
  ...session,
  status,
  // The clock may have been set back since the start.
  endedAt: now < session.startedAt ? session.startedAt : now,
});

/** A right answer with help counts as answered, and earns nothing. */
export const isEarned = ({ correct, helped }) => correct && !helped;

export function sessionAfter(session, attempt) {
  const counted = {
    ...session,
    answeredCount: session.answeredCount + 1,
    correctCount: session.correctCount + (isEarned(attempt) ? 1 : 0),
    ...(attempt.helped && { helpedCount: (session.helpedCount ?? 0) + 1 }),
  };
  return counted.answeredCount === session.length
    ? endSession(counted, "completed", attempt.answeredAt)
    : counted;
}
