export const SESSION_LENGTHS = [5, 10, 20];
export const DEFAULT_SESSION_LENGTH = 10;

/** A second tap this soon after the first is part of a double tap. */
export const DOUBLE_TAP_MS = 350;

export function drawQuestions(pool, length, random = Math.random) {
  const left = [...pool];
  const drawn = [];
  while (drawn.length < length && left.length > 0) {
    drawn.push(...left.splice(Math.floor(random() * left.length), 1));
  }
  return drawn;
}

export const endSession = (session, status, now) => ({
  ...session,
  status,
  // The clock may have been set back since the start.
  endedAt: now < session.startedAt ? session.startedAt : now,
});

export function sessionAfter(session, attempt) {
  const counted = {
    ...session,
    answeredCount: session.answeredCount + 1,
    correctCount: session.correctCount + (attempt.correct ? 1 : 0),
  };
  return counted.answeredCount === session.length
    ? endSession(counted, "completed", attempt.answeredAt)
    : counted;
}
