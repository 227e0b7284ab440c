export const MAX_VALUE = 1e9;
export const MAX_DECIMALS = 6;
export const MAX_SCALE = 1e8;
export const MAX_NUMBER_LENGTH = 40;
export const MAX_STEP_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_FEEDBACK_LENGTH = 1000;
export const TYPING_PAUSE_MS = 1500;

/** Counts code points, so that an emoji is one character and not two. */
export const countCharacters = (text) => Array.from(text.trim()).length;

export function lengthError(text, limit) {
  const count = countCharacters(text);
  return count > limit ? `That is ${count} characters. The limit is ${limit}.` : null;
}
